import { catalogue } from '../common/language';

export const contractMessages = catalogue(
  {
    bedsAvailable_one: '{{count}} bed available',
    bedsAvailable_other: '{{count}} beds available',
    bookingPropertyClosed: 'This property is not taking bookings or renewals now.',
    bookingStartOutOfRange: 'Choose a start date from {{first, day}} to {{last, day}}.',
    bookingPriceChanged: 'The price has changed. The monthly total is now {{total, money}}.',
    contractNotRequested: 'This request has already been answered, withdrawn or has lapsed.',
    contractNotActive: 'This contract is not active.',
    contractNotStarted: 'This contract has not started. You can withdraw it instead.',
    contractStarted: 'This contract has started. You can cancel it instead.',
    contractIsEnding: 'This contract has been cancelled. Undo the cancellation first.',
    contractNotEnding: 'This contract has no cancellation to undo.',
    contractNotGivingBack: 'No beds of this contract are being given back.',
    contractRenewedAhead: 'You can renew again once the latest period has started.',
    giveBackUnclear: 'Choose the beds, or say how many of one contract.',
    giveBackTooMany: 'The most you can give back from this contract is {{limit}}.',
    giveBackBedsGone: 'Some of these beds are no longer in your contracts. Choose them again.',
    giveBackAlreadyLeaving: 'These beds are already being given back.',

    contractEventRequested: 'Requested. Beds: {{beds}}.',
    contractEventApproved: 'Approved, from {{startDate, day}} to {{endDate, day}}.',
    contractEventRejected: 'Rejected: {{reason, name}}',
    contractEventLapsed: 'Lapsed after 48 hours without an answer.',
    contractEventLicenceLapsed: "Rejected because the property's licence expired.",
    contractEventWithdrawn: 'Withdrawn before the start.',
    contractEventCancelled: 'Cancelled. The last day is {{lastDay, day}}.',
    contractEventCancelUndone: 'Cancellation undone.',
    contractEventRenewed: 'Renewed to {{endDate, day}} at {{total, money}} a month.',
    contractEventBedsGivenBack: 'Beds to be given back after {{lastDay, day}}: {{beds}}.',
    contractEventGiveBackUndone: 'Giving back undone. Beds kept: {{beds}}.',
    contractEventBedsLeft: 'Beds given back: {{beds}}.',
    contractEventEnded: 'Ended.',

    noticeBookingRequested:
      '{{company, name}} asks to book at {{property, name}}. Beds: {{beds}}. Answer within 48 hours.',
    noticeBookingApproved:
      'Your booking at {{property, name}} is approved and starts on {{startDate, day}}.',
    noticeBookingRejected: 'Your booking at {{property, name}} was rejected: {{reason, name}}',
    noticeBookingLapsed:
      'Your request at {{property, name}} lapsed after 48 hours without an answer. You can book again.',
    noticeBookingLicenceLapsed:
      'Your request at {{property, name}} was rejected because its licence expired.',
    noticeBookingWithdrawn: '{{company, name}} withdrew its booking at {{property, name}}.',
    noticeContractCancelled:
      '{{company, name}} cancelled its contract at {{property, name}}. The last day is {{lastDay, day}}.',
    noticeContractKept: '{{company, name}} is keeping its contract at {{property, name}}.',
    noticeContractEndsSoon:
      'The contract of {{company, name}} at {{property, name}} ends on {{lastDay, day}}. It does not renew by itself.',
    noticeContractEnded: 'The contract of {{company, name}} at {{property, name}} has ended.',
  },
  {
    bedsAvailable_zero: 'لا توجد أسرّة متاحة',
    bedsAvailable_one: 'المتاح سرير واحد',
    bedsAvailable_two: 'المتاح سريران',
    bedsAvailable_few: 'المتاح {{count}} أسرّة',
    bedsAvailable_many: 'المتاح {{count}} سريرًا',
    bedsAvailable_other: 'المتاح {{count}} سرير',
    bookingPropertyClosed: 'هذا السكن لا يقبل الحجز أو التجديد حاليًا.',
    bookingStartOutOfRange: 'اختر تاريخ بداية من {{first, day}} إلى {{last, day}}.',
    bookingPriceChanged: 'تغيّر السعر، وأصبح الإجمالي الشهري {{total, money}}.',
    contractNotRequested: 'سبق الرد على هذا الطلب أو سُحب أو انتهت مهلته.',
    contractNotActive: 'هذا العقد غير ساري المفعول.',
    contractNotStarted: 'لم يبدأ هذا العقد بعد، ويمكنك سحبه.',
    contractStarted: 'بدأ هذا العقد، ويمكنك إلغاؤه.',
    contractIsEnding: 'هذا العقد قيد الإلغاء. تراجع عن الإلغاء أولًا.',
    contractNotEnding: 'لا يوجد إلغاء للتراجع عنه في هذا العقد.',
    contractNotGivingBack: 'لا توجد في هذا العقد أسرّة قيد الإعادة.',
    contractRenewedAhead: 'يمكنك التجديد بعد أن تبدأ آخر فترة في العقد.',
    giveBackUnclear: 'اختر الأسرّة، أو حدّد عددها من عقد واحد.',
    giveBackTooMany: 'أقصى عدد يمكنك إعادته من هذا العقد هو {{limit}}.',
    giveBackBedsGone: 'بعض هذه الأسرّة لم يعد ضمن عقودك. اخترها من جديد.',
    giveBackAlreadyLeaving: 'هذه الأسرّة قيد الإعادة بالفعل.',

    contractEventRequested: 'طُلب الحجز. عدد الأسرّة: {{beds}}.',
    contractEventApproved: 'تمت الموافقة، من {{startDate, day}} إلى {{endDate, day}}.',
    contractEventRejected: 'رُفض الطلب: {{reason, name}}',
    contractEventLapsed: 'انتهت المهلة بعد 48 ساعة دون رد.',
    contractEventLicenceLapsed: 'رُفض الطلب لانتهاء ترخيص السكن.',
    contractEventWithdrawn: 'سُحب قبل بدايته.',
    contractEventCancelled: 'أُلغي العقد، وآخر يوم فيه {{lastDay, day}}.',
    contractEventCancelUndone: 'تم التراجع عن الإلغاء.',
    contractEventRenewed: 'جُدّد حتى {{endDate, day}} بمبلغ {{total, money}} شهريًا.',
    contractEventBedsGivenBack: 'عدد الأسرّة التي ستُعاد بعد {{lastDay, day}}: {{beds}}.',
    contractEventGiveBackUndone: 'تم التراجع عن الإعادة. عدد الأسرّة المحتفظ بها: {{beds}}.',
    contractEventBedsLeft: 'عدد الأسرّة التي أُعيدت: {{beds}}.',
    contractEventEnded: 'انتهى العقد.',

    noticeBookingRequested:
      'طلب حجز من {{company, name}} في {{property, name}}. عدد الأسرّة: {{beds}}. يلزم الرد خلال 48 ساعة.',
    noticeBookingApproved:
      'تمت الموافقة على حجزك في {{property, name}}، ويبدأ في {{startDate, day}}.',
    noticeBookingRejected: 'رُفض حجزك في {{property, name}}: {{reason, name}}',
    noticeBookingLapsed:
      'انتهت مهلة طلبك في {{property, name}} بعد 48 ساعة دون رد. يمكنك الحجز من جديد.',
    noticeBookingLicenceLapsed: 'رُفض طلبك في {{property, name}} لانتهاء ترخيص السكن.',
    noticeBookingWithdrawn: 'سحبت {{company, name}} حجزها في {{property, name}}.',
    noticeContractCancelled:
      'ألغت {{company, name}} عقدها في {{property, name}}، وآخر يوم فيه {{lastDay, day}}.',
    noticeContractKept: 'تراجعت {{company, name}} عن إلغاء عقدها في {{property, name}}.',
    noticeContractEndsSoon:
      'ينتهي عقد {{company, name}} في {{property, name}} يوم {{lastDay, day}}، ولا يتجدد تلقائيًا.',
    noticeContractEnded: 'انتهى عقد {{company, name}} في {{property, name}}.',
  },
);
