import { catalogue } from '@housing/domain';

export const deletion = catalogue(
  {
    request: 'Delete my account',
    requestMessage:
      'You are signed out at once and cannot sign in again. Your contact details, photos and comments are erased within 30 days. Beds are not affected, and contract records are kept as the law requires.',
    requested: 'Your account is closed.',
    none: 'No deletion requests',
    noneHint: 'A request appears here when someone deletes their account.',
    due: 'Due {{dueOn, day}}',
    complete: 'Erase data',
    completeMessage: 'Their login, contacts, photos and comments are erased for good.',
    completeFor: 'Erase the data of {{name, name}}?',
    completed: 'Data erased',
    noSuccessor: 'The company has no other manager, and none can be named afterwards.',
    nameSuccessor: 'Name a successor',
    successorHint: 'They sign in with this and manage the company.',
  },
  {
    request: 'حذف حسابي',
    requestMessage:
      'سيُسجَّل خروجك فورًا ولن تتمكن من الدخول مجددًا. تُمحى بيانات تواصلك وصورك وتعليقاتك خلال 30 يومًا. لا تتأثر الأسرّة، وتُحفظ سجلات العقود وفق ما يقتضيه النظام.',
    requested: 'أُغلق حسابك.',
    none: 'لا توجد طلبات حذف',
    noneHint: 'يظهر الطلب هنا عندما يحذف أحد المستخدمين حسابه.',
    due: 'الموعد {{dueOn, day}}',
    complete: 'محو البيانات',
    completeMessage: 'تُمحى بيانات الدخول والتواصل والصور والتعليقات نهائيًا.',
    completeFor: 'هل تريد محو بيانات {{name, name}}؟',
    completed: 'مُحيت البيانات',
    noSuccessor: 'ليس للشركة مدير آخر، ولن يمكن تعيين بديل بعد المحو.',
    nameSuccessor: 'تعيين مدير بديل',
    successorHint: 'يسجّل الدخول بهذه الوسيلة ويدير الشركة.',
  },
);
