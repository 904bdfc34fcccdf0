import { catalogue } from '@housing/domain';

export const notices = catalogue(
  {
    new: 'New',
    empty: 'No notices yet',
    emptyHint: 'Answers, reminders and updates will appear here.',
  },
  {
    new: 'جديد',
    empty: 'لا توجد إشعارات بعد',
    emptyHint: 'ستظهر هنا الردود والتذكيرات والمستجدات.',
  },
);
