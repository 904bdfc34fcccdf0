import { formatDay, translate, type Day, type Language, type MessageCode } from '@housing/domain';
import { backgroundTasks, TaskStopped } from '../background/backgroundTasks';
import type { Download } from '../http/route';
import { Refusal, refuse } from '../refusal';
import type { PdfTasks } from './pdf.task';

export type Bilingual = Record<Language, string>;

const pdfTasks = backgroundTasks<PdfTasks>({
  entry: new URL('./pdf.task', import.meta.url),
  maxMegabytes: 900,
  maxSeconds: 90,
});

/** What every template may use. Users' text arrives only in `data`, so it is never Typst source. */
const PRELUDE = `
#let data = json(bytes(sys.inputs.data))
#let (brand, wash, grey, red) = ("#1d4ed8", "#eff6ff", "#4b5563", "#b91c1c").map(rgb)
#set page(paper: "a4")
#set text(font: ("IBM Plex Sans Arabic", "Noto Sans Bengali", "Noto Sans Devanagari"), fallback: false)
#let arabic(body) = text(lang: "ar", dir: rtl, body)
`;

const translated = new Map<MessageCode, Bilingual>();

/** Remembered, because a long file asks for each label once a page. */
export function inBoth(code: MessageCode): Bilingual {
  const words = translated.get(code) ?? { en: translate('en', code), ar: translate('ar', code) };
  translated.set(code, words);
  return words;
}

export function dayInBoth(day: Day): Bilingual {
  return { en: formatDay(day, 'en'), ar: formatDay(day, 'ar') };
}

/** Typesets a Typst template off the event loop. Call it outside any transaction. */
export async function renderPdf(
  filename: string,
  template: string,
  data: object,
): Promise<Download> {
  try {
    const bytes = await pdfTasks.run('typeset', PRELUDE + template, JSON.stringify(data));
    return { contentType: 'application/pdf', filename, bytes };
  } catch (error) {
    if (!(error instanceof TaskStopped)) throw error;
    throw error.reason === 'queueFull' ? new Refusal(429, 'pdfBusy') : refuse('pdfTooHeavy');
  }
}
