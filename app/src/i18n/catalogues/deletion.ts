import { catalogue } from '@housing/domain';

export const deletion = catalogue(
  {
    request: 'Delete my account',
    requestMessage:
      'You are signed out at once and cannot sign in again. Your contact details, photos and comments are erased within 30 days. Beds are not affected, and contract records are kept as the law requires.',
    requested: 'Your account is closed.',
    none: 'No deletion requests',
    due: 'Due {{dueOn, day}}',
    complete: 'Erase data',
    completeMessage: 'Their login, contacts, photos and comments are erased for good.',
    nameSuccessor: 'Name a successor',
    successorHint: 'They sign in with this and manage the company.',
  },
  {
    request: 'حذف حسابي',
    requestMessage:
      'سيُسجَّل خروجك فورًا ولن تتمكن من الدخول مجددًا. تُمحى بيانات تواصلك وصورك وتعليقاتك خلال 30 يومًا. لا تتأثر الأسرّة، وتُحفظ سجلات العقود وفق ما يقتضيه النظام.',
    requested: 'أُغلق حسابك.',
    none: 'لا توجد طلبات حذف',
    due: 'الموعد {{dueOn, day}}',
    complete: 'محو البيانات',
    completeMessage: 'تُمحى بيانات الدخول والتواصل والصور والتعليقات نهائيًا.',
    nameSuccessor: 'تعيين مدير بديل',
    successorHint: 'يسجّل الدخول بهذه الوسيلة ويدير الشركة.',
  },
);
