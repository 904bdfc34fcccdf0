import { catalogue } from '../common/language';

/** The app's catalogue includes these, so that screens and PDFs name a city alike. */
export const cityMessages = catalogue(
  {
    'city.riyadh': 'Riyadh',
    'city.jeddah': 'Jeddah',
    'city.dammam': 'Dammam',
    'city.makkah': 'Makkah',
    'city.madinah': 'Madinah',
    'city.khobar': 'Khobar',
    'city.jubail': 'Jubail',
    'city.yanbu': 'Yanbu',
    'city.taif': 'Taif',
    'city.tabuk': 'Tabuk',
    'city.abha': 'Abha',
    'city.buraydah': 'Buraydah',
  },
  {
    'city.riyadh': 'الرياض',
    'city.jeddah': 'جدة',
    'city.dammam': 'الدمام',
    'city.makkah': 'مكة المكرمة',
    'city.madinah': 'المدينة المنورة',
    'city.khobar': 'الخبر',
    'city.jubail': 'الجبيل',
    'city.yanbu': 'ينبع',
    'city.taif': 'الطائف',
    'city.tabuk': 'تبوك',
    'city.abha': 'أبها',
    'city.buraydah': 'بريدة',
  },
);
