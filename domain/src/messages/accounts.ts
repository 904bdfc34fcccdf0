import { catalogue } from '../common/language';

export const accountMessages = catalogue(
  {
    addressRequired: 'Enter either a mobile number or an e-mail address.',
    codeInvalid: 'The code has 6 digits.',
    codeWrong: 'That code is wrong or has expired. Check it, or ask for a new one.',
    codeMessage: 'Your Worker Housing code is {{code}}. It works for 5 minutes. Do not share it.',
    smsNotSetUp: 'This service sends e-mail only, not text messages.',
    mailNotSetUp: 'This service sends text messages only, not e-mail.',
    tooManyInvitations: 'Your company has sent its {{limit}} invitations for the day.',
    accountClosed: 'This account is closed. Please contact the operator.',
    crNumberTaken:
      'A company with this number is already registered. Ask its manager to invite you.',
    addressTaken: 'This address already belongs to another kind of account.',
    alreadyColleague: 'This person is already one of your managers.',
    cannotRemoveSelf: 'Ask a colleague to remove you.',
    deletionRequested: 'An account deletion is due by {{dueOn, day}}.',
    successorNeeded: 'A company’s only manager has closed their account. Name a successor.',
    lastLead: 'Make someone else a lead first: there must always be one.',
    colleagueInvited:
      'You are invited to manage housing for {{company}}. Sign in to Worker Housing with this address to accept.',
  },
  {
    addressRequired: 'أدخل رقم الجوال أو البريد الإلكتروني.',
    codeInvalid: 'الرمز يتكوّن من 6 أرقام.',
    codeWrong: 'الرمز غير صحيح أو انتهت صلاحيته. تحقّق منه أو اطلب رمزًا جديدًا.',
    codeMessage: 'رمز الدخول إلى سكن العمال: {{code}}. صالح لمدة 5 دقائق، فلا تشاركه مع أحد.',
    smsNotSetUp: 'هذه الخدمة ترسل بالبريد الإلكتروني فقط، لا بالرسائل النصية.',
    mailNotSetUp: 'هذه الخدمة ترسل بالرسائل النصية فقط، لا بالبريد الإلكتروني.',
    tooManyInvitations: 'بلغت شركتك الحد اليومي للدعوات، وهو {{limit}}.',
    accountClosed: 'هذا الحساب مغلق. يُرجى التواصل مع المشغّل.',
    crNumberTaken: 'توجد شركة مسجّلة بهذا الرقم. اطلب من مديرها أن يدعوك.',
    addressTaken: 'وسيلة التواصل هذه مرتبطة بحساب من نوع آخر.',
    alreadyColleague: 'هذا الشخص من مديري شركتك بالفعل.',
    cannotRemoveSelf: 'اطلب من أحد زملائك إزالتك.',
    deletionRequested: 'طلب حذف حساب يجب إتمامه في موعد أقصاه {{dueOn, day}}.',
    successorNeeded: 'أغلق المدير الوحيد لإحدى الشركات حسابه. يُرجى تعيين من يخلفه.',
    lastLead: 'عيّن مشرفًا آخر أولًا، إذ يجب أن يبقى مشرف واحد على الأقل.',
    colleagueInvited:
      'أنت مدعو لإدارة السكن لدى {{company}}. سجّل الدخول إلى سكن العمال بوسيلة التواصل هذه لقبول الدعوة.',
  },
);
