import type { Gender, WorkerFields } from '@housing/domain';

/** Names are separated by spaces. A nationality's `share` is its weight in a workforce. */
const ORIGINS = [
  {
    code: 'BD',
    share: 4,
    male: 'Rafiq Kamal Arif Jahid Sohel Mizan Rubel Faruk Habib Nasir',
    female: 'Nasrin Shirin Rokeya Salma Taslima',
    family: 'Hossain Miah Islam Uddin Sarkar Mollah Chowdhury Sheikh',
  },
  {
    code: 'BD',
    share: 1,
    male: 'রফিক কামাল আরিফ জাহিদ সোহেল মিজান',
    female: 'নাসরিন শিরিন সালমা',
    family: 'হোসেন মিয়া ইসলাম উদ্দিন সরকার',
  },
  {
    code: 'IN',
    share: 4,
    male: 'Suresh Dinesh Ramesh Anil Manoj Vijay Sanjay Rajesh Imran Biju',
    female: 'Anitha Lakshmi Priya Mini Sunita',
    family: 'Kumar Nair Yadav Singh Reddy Ansari Pillai Sharma',
  },
  {
    code: 'IN',
    share: 1,
    male: 'सुरेश दिनेश रमेश अनिल मनोज विजय',
    female: 'अनीता प्रिया सुनीता',
    family: 'कुमार यादव सिंह शर्मा अंसारी',
  },
  {
    code: 'PK',
    share: 4,
    male: 'Tariq Naveed Bilal Usman Asif Zahid Waqas Shahid Irfan Adnan',
    female: 'Ayesha Sana Nadia Rabia',
    family: 'Khan Butt Iqbal Malik Awan Qureshi Abbasi Raja',
  },
  {
    code: 'NP',
    share: 2,
    male: 'Bikash Prakash Santosh Krishna Nabin Dipak Hari Sujan',
    female: 'Sita Gita Sabina Puja',
    family: 'Thapa Gurung Tamang Magar Rai Shrestha',
  },
  {
    code: 'PH',
    share: 2,
    male: 'Jomar Rolando Arnel Danilo Jerome Noel Ramil Edgar',
    female: 'Maricel Jocelyn Rowena Analyn Marites',
    family: 'Santos Reyes Cruz Bautista Ramos Mendoza',
  },
  {
    code: 'EG',
    share: 3,
    male: 'محمد أحمد محمود مصطفى إبراهيم حسن خالد طارق ياسر عادل',
    female: 'فاطمة منى هدى أسماء',
    family: 'السيد رمضان منصور الشافعي عبدالعال سليمان',
  },
  {
    code: 'YE',
    share: 2,
    male: 'صالح عبده علي ناصر فؤاد يحيى نبيل أمين',
    female: 'أمل سمية بشرى',
    family: 'الحميري الشرعبي العريقي باوزير الصبري',
  },
  {
    code: 'SD',
    share: 2,
    male: 'عثمان عمر يوسف الطيب بابكر معتصم آدم حامد',
    female: 'آمنة إخلاص سلمى',
    family: 'الأمين إدريس النور عبدالله الفاضل',
  },
].flatMap((origin) => Array.from({ length: origin.share }, () => origin));

const CREWS: Record<Gender, string[]> = {
  male: [
    'Concrete',
    'Steel',
    'Electrical',
    'Drivers',
    'Scaffolding',
    'النجارة',
    'السباكة',
    'الدهانات',
  ],
  female: ['Housekeeping', 'الضيافة'],
};
const CREW_SIZE = 40;

/** Coprime with a billion, so that stepping by it never gives an ID number twice. */
const ID_STEP = 387_420_489;
const BILLION = 1e9;

export interface PeopleOptions {
  gender?: Gender;
  /** The same seed gives the same people. */
  seed?: number;
}

/** Numbers below a limit, from a Lehmer generator. */
function seededDraw(seed: number): (limit: number) => number {
  const modulus = 2 ** 31 - 1;
  let state = (Math.abs(Math.trunc(seed)) % (modulus - 1)) + 1;
  return (limit) => {
    state = (state * 48_271) % modulus;
    return state % limit;
  };
}

function crewAt(position: number, gender: Gender): string {
  const trades = CREWS[gender];
  const crew = Math.floor(position / CREW_SIZE);
  return `${trades[crew % trades.length]} ${Math.floor(crew / trades.length) + 1}`;
}

/** Believable workers with distinct ID numbers, in crews of 40. One in ten has no phone. */
export function generatePeople(
  count: number,
  { gender = 'male', seed = 1 }: PeopleOptions = {},
): WorkerFields[] {
  const draw = seededDraw(seed);
  const pick = <Item>(items: Item[]): Item => items[draw(items.length)] as Item;
  const digits = (value: number, length: number): string => String(value).padStart(length, '0');
  const firstId = draw(BILLION);
  const usedNames = new Set<string>();

  /** Namesakes appear only once an origin's names run short. */
  function nameFrom(origin: (typeof ORIGINS)[number], triesLeft = 5): string {
    const given = pick(origin[gender].split(' '));
    const father = pick(origin.male.split(' ').filter((name) => name !== given));
    const name = `${given} ${father} ${pick(origin.family.split(' '))}`;
    if (usedNames.has(name) && triesLeft > 0) return nameFrom(origin, triesLeft - 1);
    usedNames.add(name);
    return name;
  }

  return Array.from({ length: count }, (_, position) => {
    const origin = pick(ORIGINS);
    return {
      name: nameFrom(origin),
      idNumber: `2${digits((firstId + position * ID_STEP) % BILLION, 9)}`,
      nationality: origin.code,
      gender,
      phone: position % 10 === 9 ? null : `+9665${pick([0, 3, 4, 5, 6, 9])}${digits(draw(1e7), 7)}`,
      crew: count > CREW_SIZE ? crewAt(position, gender) : null,
    };
  });
}
