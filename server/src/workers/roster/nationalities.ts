import { countryNames, NATIONALITIES } from '@housing/domain';
import isoCodes from 'i18n-iso-countries/codes.json';
import { wordsOf } from './cells';

/** English adjectives, and the spellings and short forms that neither a list nor a rule gives. */
const OTHER_NAMES = `
  AE Emirati إماراتي الإمارات|AF Afghan Afghani أفغاني|BD Bangladeshi Bengali Bangali Bangla BAN
  بنغالي بنغلادش بنغلادشي بنقلاديش بنقالي بانغلاديش|BF Burkinabe بوركيني|BH Bahraini|BI Burundian
  |BJ Beninese|BT Bhutanese|CA Canadian|CI Ivorian|CM Cameroonian|CN Chinese|DE German|DJ Djiboutian
  |DZ Algerian|EG Egyptian|ER Eritrean إرتري|ES Spanish|ET Ethiopian حبشي|FR French|GB British
  English Britain England بريطانيا|GH Ghanaian|GM Gambian|GN Guinean|GR Greek|ID Indonesian أندنوسي
  |IN Indian|IQ Iraqi|IR Iranian|IT Italian|JO Jordanian|JP Japanese|KE Kenyan|KG Kyrgyz|KH Cambodian
  |KM Comorian قمري|KR Korean|KW Kuwaiti|KZ Kazakh|LB Lebanese|LK SriLankan Lankan Ceylon SRI سيرلانكا
  سيريلانكا سيلاني|LY Libyan|MA Moroccan|MG Malagasy|ML Malian|MM Burmese Burma|MR Mauritanian
  |MW Malawian|MY Malaysian|NE Nigerien|NG Nigerian|NP Nepali Nepalese NEP|OM Omani|PH Filipino
  Filipina Philippine Philipino Phillipines Philipines Pilipino PHI فيليبين فليبين|PK Pakistani|PL Polish
  |PS Palestinian|PT Portuguese|QA Qatari|RO Romanian|RU Russian|RW Rwandan|SA Saudi SaudiArabian KSA
  |SD Sudanese SUD|SL SierraLeonean|SN Senegalese|SO Somali Somalian|SS SouthSudanese|SY Syrian
  |TD Chadian|TG Togolese|TH Thai|TJ Tajik|TM Turkmen|TN Tunisian|TR Turkish|TZ Tanzanian|UA Ukrainian
  |UG Ugandan|US American أمريكا|UZ Uzbek أوزبكي|VN Vietnamese|YE Yemeni|ZA SouthAfrican|ZM Zambian
  |ZW Zimbabwean`;

const FORMAL_WORDS = new Set(
  wordsOf(`the of republic kingdom state arab islamic peoples national nationality
    جمهورية مملكة دولة سلطنة عربية إسلامية شعبية هاشمية جنسية`),
);

/** Arabic adjectives are the country's stem plus an ending, so both reduce to the same key. */
function keyOf(name: string): string {
  return wordsOf(name.replace(/['’]/g, ''))
    .map((word) => word.replace(/^(ال)+/, ''))
    .filter((word) => !FORMAL_WORDS.has(word))
    .join('')
    .replace(/غ/g, 'ج')
    .replace(/(?<=...)(يه|يا|ي|ا)$/, '');
}

function indexNames(): Map<string, string | undefined> {
  const index = new Map<string, string | undefined>();
  const others = OTHER_NAMES.split('|').map((entry) => entry.trim().split(/\s+/));
  const listed = NATIONALITIES.map((code) => [
    code,
    ...countryNames(code, 'en'),
    ...countryNames(code, 'ar'),
  ]);
  for (const names of [...listed, ...others, ...isoCodes.map((codes) => codes.slice(0, 2))]) {
    const [code] = names;
    for (const key of names.map(keyOf)) {
      // A name that two countries share, such as Congo, names neither.
      index.set(key, index.has(key) && index.get(key) !== code ? undefined : code);
    }
  }
  return index;
}

const codesByKey = indexNames();

/** The ISO code for a country, an adjective or a code, in either language or both. */
export function readNationality(cell: string): string | undefined {
  // A wrong encoding leaves stray letters, which must not pass for a country's code.
  if (/[à-ÿ][\u0621-\u06ff]|[\u0621-\u06ff][à-ÿ]/u.test(cell)) return undefined;
  const scripts = [cell.replace(/[\u0600-\u06ff]/g, ''), cell.replace(/\p{Script=Latin}/gu, '')];
  const codes = new Set(scripts.map(keyOf).flatMap((key) => (key && codesByKey.get(key)) || []));
  return codes.size === 1 ? [...codes][0] : undefined;
}
