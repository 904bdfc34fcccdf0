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
    jobOverdue: 'Overdue: $t(faultIs-{{category}}) in $t(faultAt-{{place}}), {{property, name}}.',
    requestResolved:
      'Fixed: $t(faultIs-{{category}}) in $t(faultAt-{{place}}), {{property, name}}. If it is not, tell us within 3 days.',
    'faultAt-room': 'room {{room, code}}',
    'faultAt-shared': 'a shared area',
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
    jobOverdue: 'تأخر إصلاح $t(faultIs-{{category}}) في $t(faultAt-{{place}})، {{property, name}}.',
    requestResolved:
      'تم إصلاح $t(faultIs-{{category}}) في $t(faultAt-{{place}})، {{property, name}}. إن بقيت المشكلة فأخبرنا خلال 3 أيام.',
    'faultAt-room': 'الغرفة {{room, code}}',
    'faultAt-shared': 'المرافق المشتركة',
    'faultIs-plumbing': 'عطل السباكة',
    'faultIs-electrical': 'عطل الكهرباء',
    'faultIs-ac': 'عطل التكييف',
    'faultIs-pest': 'مشكلة الحشرات',
    'faultIs-furniture': 'الأثاث',
    'faultIs-other': 'العطل',
  },
);
