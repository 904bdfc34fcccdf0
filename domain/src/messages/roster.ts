import { catalogue } from '../common/language';

export const rosterMessages = catalogue(
  {
    rosterEmpty: 'There are no workers in this list.',
    rosterOldExcel:
      'This is an old .xls file or a password-protected one. Save it from Excel as .xlsx, without a password.',
    rosterNotSpreadsheet: 'This file cannot be read as a list. Save it as .xlsx or .csv.',
    rosterDamaged: 'This is not a readable .xlsx workbook. Open it and save it again as .xlsx.',
    rosterTooManyRows: 'The list has more than {{limit}} rows. Split it and import each part.',
    rosterTooHeavy:
      'This file is too large to read once opened. Copy only the list of workers into a new file.',
    rosterReaderBusy: 'Many files are being read right now. Please try again in a minute.',
    rosterOpenQuote:
      'Row {{row}} has a quotation mark that is not closed. Remove it and try again.',
    rosterNoIdColumn:
      'No column holds ID or iqama numbers (10 digits, starting with 1 or 2). Add one headed “Iqama number”.',
    rosterNoNameColumn: 'We cannot tell which column holds the names. Give it the heading “Name”.',
    rosterOneColumn:
      'Each worker’s details are all in one cell. Split them into columns (in Excel: Data, Text to Columns) and save again.',
    rosterSideBySide:
      '“{{heading, name}}” heads two columns, as if two lists stood side by side. Put one under the other.',
    rosterTwoIdColumns:
      'Both “{{first, name}}” and “{{second, name}}” look like ID numbers. Give the right one the heading “Iqama number”.',
    rowIdMissing: 'The ID or iqama number is missing.',
    rowNameMissing: 'The name is missing.',
    rowNationalityMissing: 'The nationality is missing.',
    rowGenderMissing: 'The gender is missing.',
    rowNationalityUnknown:
      '“{{value, name}}” is not a nationality we know. Write the country’s name.',
    rowGenderUnknown: '“{{value, name}}” is not a gender. Write male or female.',
    rowNumberShortened:
      'Excel shortened a number to {{value, code}}, so digits are lost. Format the column as text and type it again.',
    rowCellInvalid: '“{{value, name}}”: {{problem}}',
    rowIdRepeated: 'The same ID number is already in row {{row}}.',
    rowIdRepeatedInSheet: 'The same ID number is already in row {{row}} of “{{sheet, name}}”.',
  },
  {
    rosterEmpty: 'لا يوجد عمال في هذه القائمة.',
    rosterOldExcel:
      'هذا ملف بصيغة xls القديمة أو محمي بكلمة مرور. احفظه من Excel بصيغة xlsx دون كلمة مرور.',
    rosterNotSpreadsheet: 'تتعذّر قراءة هذا الملف كقائمة. احفظه بصيغة xlsx أو csv.',
    rosterDamaged: 'هذا ليس ملف xlsx سليمًا. افتحه واحفظه من جديد بصيغة xlsx.',
    rosterTooManyRows: 'تتجاوز القائمة {{limit}} صف. قسّمها واستورد كل جزء وحده.',
    rosterTooHeavy: 'محتوى هذا الملف أكبر من أن يُقرأ. انسخ قائمة العمال وحدها إلى ملف جديد.',
    rosterReaderBusy: 'تجري الآن قراءة ملفات كثيرة. حاول مجددًا بعد دقيقة.',
    rosterOpenQuote: 'في الصف {{row}} علامة اقتباس غير مغلقة. احذفها وحاول مجددًا.',
    rosterNoIdColumn:
      'لا يوجد عمود لأرقام الهوية أو الإقامة (10 أرقام تبدأ بـ 1 أو 2). أضف عمودًا بعنوان «رقم الإقامة».',
    rosterNoNameColumn: 'لم نتعرّف على عمود الأسماء. اجعل عنوانه «الاسم».',
    rosterOneColumn:
      'بيانات كل عامل مجموعة في خلية واحدة. وزّعها على أعمدة (في Excel: بيانات، النص إلى أعمدة) ثم احفظ الملف.',
    rosterSideBySide:
      'العنوان «{{heading, name}}» فوق عمودين، وكأن في الملف قائمتين متجاورتين. ضع إحداهما تحت الأخرى.',
    rosterTwoIdColumns:
      'يبدو أن في «{{first, name}}» و«{{second, name}}» أرقام هوية. اجعل عنوان العمود الصحيح «رقم الإقامة».',
    rowIdMissing: 'رقم الهوية أو الإقامة غير مذكور.',
    rowNameMissing: 'الاسم غير مذكور.',
    rowNationalityMissing: 'الجنسية غير مذكورة.',
    rowGenderMissing: 'الجنس غير مذكور.',
    rowNationalityUnknown: 'لم نتعرّف على الجنسية «{{value, name}}». اكتب اسم الدولة.',
    rowGenderUnknown: 'لم نتعرّف على الجنس «{{value, name}}». اكتب ذكر أو أنثى.',
    rowNumberShortened:
      'اختصر Excel رقمًا إلى {{value, code}} فضاعت بعض خاناته. اجعل تنسيق العمود نصًا وأعد كتابته.',
    rowCellInvalid: '«{{value, name}}»: {{problem}}',
    rowIdRepeated: 'رقم الهوية نفسه مذكور في الصف {{row}}.',
    rowIdRepeatedInSheet: 'رقم الهوية نفسه مذكور في الصف {{row}} من «{{sheet, name}}».',
  },
);
