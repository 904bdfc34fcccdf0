import { wordsOf } from './cells';

/** The parts of a split name, in the order in which they are joined. */
export const NAME_PARTS = ['firstName', 'secondName', 'thirdName', 'lastName'] as const;

function wordSet(text: string): Set<string> {
  return new Set(wordsOf(text).map(withoutArticle));
}

function withoutArticle(word: string): string {
  return word.replace(/^(بال|لل|ال)(?=..)/, '');
}

const PERSON = `employee employees emp worker workers staff labour labourer labor laborer person member
  subscriber contributor عامل عاملة عمال موظف موظفة مشترك مقيم`;
const NAME = 'name names fullname اسم أسماء';
const ID = 'id ids nid nin هوية';
const IQAMA = `iqama iqamah iqaama eqama igama aqama akama ikama residence residency resident
  muqeem national identity identification civil إقامة هوية وطنية مدني`;

/** Words that may stand in any heading without changing what it means. */
const FILLERS = wordSet(`${PERSON} no nos num number nbr code s of the or and in as per
  required optional english arabic en ar eng saudi ksa رقم رمز أو و لغة عربي عربية إنجليزي إنجليزية`);

/** A heading has a meaning when it holds one of its `keys` and otherwise only words it allows. */
const MEANINGS = [
  { meaning: 'firstName', keys: 'first given forename firstname أول', also: NAME },
  { meaning: 'secondName', keys: 'second middle father middlename ثاني أوسط أب', also: NAME },
  { meaning: 'thirdName', keys: 'third grandfather ثالث جد', also: NAME },
  { meaning: 'lastName', keys: 'last family surname lastname عائلة أخير لقب', also: NAME },
  {
    meaning: 'name',
    keys: NAME,
    also: 'full complete passport iqama resident كامل رباعي ثلاثي حسب جواز إقامة',
  },
  { meaning: 'idNumber', keys: IQAMA, also: `${ID} card permit بطاقة سجل` },
  { meaning: 'maybeIdNumber', keys: ID, also: 'card personal government' },
  {
    meaning: 'nationality',
    keys: 'nationality nationalities nation nat citizenship country جنسية دولة بلد',
    also: `${NAME} origin current iso`,
  },
  {
    meaning: 'phone',
    keys: 'mobile mob phone telephone tel cell cellphone contact whatsapp جوال هاتف موبايل محمول تلفون تليفون تواصل اتصال واتساب',
    also: 'personal primary absher أبشر',
  },
  { meaning: 'gender', keys: 'gender sex جنس', also: 'm f male female نوع ذكر أنثى' },
  {
    meaning: 'crew',
    keys: 'crew team gang squad group فريق طاقم فرقة مجموعة',
    also: `${NAME} work عمل`,
  },
] as const;

export type Meaning = (typeof MEANINGS)[number]['meaning'];

const vocabulary = MEANINGS.map(({ meaning, keys, also }) => ({
  meaning,
  keys: wordSet(keys),
  allowed: new Set([...wordSet(`${keys} ${also}`), ...FILLERS]),
}));

/** Columns that look like the worker's own by their content, but are not. */
const NOT_THEIR_OWN = wordSet(`employer sponsor company establishment cr emergency supervisor
  foreman manager kin relative father birth border visa passport bank account insurance gosi
  badge payroll file job occupation profession position trade department project site city
  صاحب كفيل شركة منشأة تجاري طوارئ مشرف مدير قريب ميلاد حدود تأشيرة جواز بنك حساب تأمين اشتراك
  وظيفي مهنة وظيفة قسم مشروع موقع مدينة`);

function headingWords(heading: string): string[] {
  const spaced = heading.replace(/(?<=[a-z])(?=[A-Z])/g, ' ').replace(/\bI\.D\b/gi, 'ID');
  return wordsOf(spaced).map(withoutArticle);
}

export function meaningOf(heading: string): Meaning | undefined {
  const words = headingWords(heading);
  return vocabulary.find(
    ({ keys, allowed }) =>
      words.some((word) => keys.has(word)) && words.every((word) => allowed.has(word)),
  )?.meaning;
}

export function isAboutSomethingElse(heading: string): boolean {
  return headingWords(heading).some((word) => NOT_THEIR_OWN.has(word));
}
