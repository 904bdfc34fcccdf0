import { catalogue } from '../common/language';

export const documentMessages = catalogue(
  {
    pdfBusy: 'Many documents are being prepared. Please try again in a minute.',
    pdfTooHeavy: 'This document is too large to prepare. Select fewer workers.',
    pdfRoom: 'Room',
    pdfBed: 'Bed',
  },
  {
    pdfBusy: 'يجري تجهيز مستندات كثيرة. حاول مجددًا بعد دقيقة.',
    pdfTooHeavy: 'المستند أكبر من أن يُجهَّز. حدّد عددًا أقل من العمال.',
    pdfRoom: 'الغرفة',
    pdfBed: 'السرير',
  },
);
