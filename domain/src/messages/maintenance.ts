import { catalogue } from '../common/language';

export const maintenanceMessages = catalogue(
  {
    faultNeedsBed: 'You can report a fault once your company has given you a bed.',
    faultOnlyOwnRoom: 'You can report faults only for your own room.',
    faultPlaceNotYours: 'Faults cannot be reported for this place. Choose another.',
    requestNotResolved: 'This request is still open.',
    requestClosed: 'This request is closed. Report the fault again.',
    jobAlreadyResolved: 'This job is already resolved.',
    jobStaffUnavailable: 'Choose an active staff member.',
    roomJobOverdue: 'Overdue: $t(faultIs-{{category}}) in room {{room, code}}, {{property, name}}.',
    sharedJobOverdue: 'Overdue: $t(faultIs-{{category}}) in a shared area of {{property, name}}.',
    requestResolved:
      'Fixed: $t(faultIs-{{category}}) that you reported. If it is not, tell us within 3 days.',
    'faultIs-plumbing': 'the plumbing fault',
    'faultIs-electrical': 'the electrical fault',
    'faultIs-ac': 'the air conditioning fault',
    'faultIs-pest': 'the pest problem',
    'faultIs-furniture': 'the broken furniture',
    'faultIs-other': 'the fault',
  },
  {
    faultNeedsBed: 'يمكنك الإبلاغ عن الأعطال بعد أن تسكّنك شركتك.',
    faultOnlyOwnRoom: 'يمكنك الإبلاغ عن أعطال غرفتك فقط.',
    faultPlaceNotYours: 'لا يمكن الإبلاغ عن عطل في هذا المكان. اختر مكانًا آخر.',
    requestNotResolved: 'هذا البلاغ ما زال مفتوحًا.',
    requestClosed: 'هذا البلاغ مغلق. أرسل بلاغًا جديدًا عن العطل.',
    jobAlreadyResolved: 'أُنجزت هذه المهمة من قبل.',
    jobStaffUnavailable: 'اختر موظف تشغيل حسابه مفعّل.',
    roomJobOverdue:
      'تأخر إصلاح $t(faultIs-{{category}}) في الغرفة {{room, code}}، {{property, name}}.',
    sharedJobOverdue:
      'تأخر إصلاح $t(faultIs-{{category}}) في المرافق المشتركة، {{property, name}}.',
    requestResolved: 'تم إصلاح $t(faultIs-{{category}}). إن بقيت المشكلة فأخبرنا خلال 3 أيام.',
    'faultIs-plumbing': 'عطل السباكة',
    'faultIs-electrical': 'عطل الكهرباء',
    'faultIs-ac': 'عطل التكييف',
    'faultIs-pest': 'مشكلة الحشرات',
    'faultIs-furniture': 'الأثاث',
    'faultIs-other': 'العطل',
  },
);
