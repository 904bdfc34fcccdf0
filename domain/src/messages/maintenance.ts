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
    roomJobOverdue: 'A maintenance job is overdue in room {{room, code}}, {{property, name}}.',
    sharedJobOverdue: 'A maintenance job is overdue in a shared area of {{property, name}}.',
    requestResolved:
      'Your maintenance request {{number, code}} is resolved. If the fault remains, tell us within 3 days.',
  },
  {
    faultNeedsBed: 'يمكنك الإبلاغ عن الأعطال بعد أن تسكّنك شركتك.',
    faultOnlyOwnRoom: 'يمكنك الإبلاغ عن أعطال غرفتك فقط.',
    faultPlaceNotYours: 'لا يمكن الإبلاغ عن عطل في هذا المكان. اختر مكانًا آخر.',
    requestNotResolved: 'هذا البلاغ ما زال مفتوحًا.',
    requestClosed: 'هذا البلاغ مغلق. أرسل بلاغًا جديدًا عن العطل.',
    jobAlreadyResolved: 'أُنجزت هذه المهمة من قبل.',
    jobStaffUnavailable: 'اختر موظف تشغيل حسابه مفعّل.',
    roomJobOverdue: 'مهمة صيانة متأخرة في الغرفة {{room, code}}، {{property, name}}.',
    sharedJobOverdue: 'مهمة صيانة متأخرة في المرافق المشتركة، {{property, name}}.',
    requestResolved: 'تم إصلاح العطل في بلاغك {{number, code}}. إن بقي العطل فأخبرنا خلال 3 أيام.',
  },
);
