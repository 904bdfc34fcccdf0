import { catalogue } from '../common/language';

export const housingMessages = catalogue(
  {
    workerNotListed: 'Not on your list of workers.',
    workerHasLeft: 'Marked as having left the company.',
    workerAlreadyHoused: 'Already in a bed.',
    workerNotHoused: 'Not assigned to a bed.',
    workerAlreadyThere: 'Already living in this property.',
    workerBedChanged: 'Someone has just changed this worker’s bed. Check it and try again.',
    noBed: 'No bed is free for them.',
    bedTaken: 'Someone else is in this bed now. Choose another, or swap.',
    bedNotBooked: 'This bed is not in one of the company’s active contracts.',
    bedWrongGender: 'This property is for the other gender.',
    bedNotStarted: 'A housed worker cannot move into a contract that has not started.',
  },
  {
    workerNotListed: 'ليس ضمن قائمة عمالك.',
    workerHasLeft: 'مسجّل ضمن من تركوا الشركة.',
    workerAlreadyHoused: 'له سرير بالفعل.',
    workerNotHoused: 'غير مسكَّن في سرير.',
    workerAlreadyThere: 'يقيم في هذا السكن بالفعل.',
    workerBedChanged: 'تغيّر سرير هذا العامل للتو. راجعه ثم حاول مجددًا.',
    noBed: 'لا يوجد سرير شاغر مناسب.',
    bedTaken: 'يشغل هذا السرير عامل آخر الآن. اختر غيره أو بدّل بينهما.',
    bedNotBooked: 'هذا السرير ليس ضمن عقود الشركة السارية.',
    bedWrongGender: 'هذا السكن مخصص للجنس الآخر.',
    bedNotStarted: 'لا يمكن نقل عامل مسكَّن إلى عقد لم يبدأ بعد.',
  },
);
