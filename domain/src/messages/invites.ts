import { catalogue } from '../common/language';

export const inviteMessages = catalogue(
  {
    inviteCodeLength: 'An invite code has 8 letters and digits.',
    inviteCodeWrong: 'This code is wrong, used or expired. Ask your company for a new one.',
    inviteNoPhone: 'This worker has no phone number. Share the code instead.',
    inviteSignedIn: 'Already signed in',
    inviteNobody: 'Everyone selected is already signed in or has left.',
    inviteMessage: 'Worker Housing invite code for {{name, name}}: {{code}}',
    slipInstruction: 'Open Worker Housing, tap “I have an invite code” and type:',
    slipValidity: 'Works once, until',
    slipNoBed: 'No bed yet',
  },
  {
    inviteCodeLength: 'رمز الدعوة يتكوّن من 8 أحرف وأرقام.',
    inviteCodeWrong: 'الرمز خاطئ أو مستخدم أو منتهي الصلاحية. اطلب رمزًا جديدًا من شركتك.',
    inviteNoPhone: 'لا يوجد رقم جوال لهذا العامل. شارك الرمز بدلًا من إرساله.',
    inviteSignedIn: 'سجّل الدخول من قبل',
    inviteNobody: 'كل المحدَّدين سجّلوا الدخول من قبل أو غادروا الشركة.',
    inviteMessage: 'رمز الدعوة إلى تطبيق سكن العمال للعامل {{name, name}}: {{code}}',
    slipInstruction: 'افتح تطبيق سكن العمال، واضغط «لديّ رمز دعوة» ثم اكتب:',
    slipValidity: 'يُستخدم مرة واحدة، حتى',
    slipNoBed: 'لا سرير بعد',
  },
);
