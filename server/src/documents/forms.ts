import { formatDay, isolateCode, isolateName, type Day, type MessageCode } from '@housing/domain';
import type { Download } from '../platform/http/route';
import { inBoth, renderPdf, type Bilingual } from '../platform/pdf/renderPdf';

/** A value between its English and its Arabic label. */
export interface FormLine {
  label: Bilingual;
  value: string;
}

/** A certificate and a contract are both a titled form, which starts on a page of its own. */
export interface Form {
  title: Bilingual;
  number: string;
  warning: Bilingual | null;
  sections: FormLine[][];
  note: Bilingual;
}

const TEMPLATE = `
#set page(margin: 18mm)
#set text(size: 10pt)
#let ends(words) = grid(columns: (1fr, 1fr), gutter: 8mm, align: (left, right), words.en,
  text(lang: "ar", dir: rtl, words.ar))
#let section(lines) = block(below: 7mm, table(
  columns: (1fr, 2fr, 1fr), align: (left + horizon, center + horizon, right + horizon),
  inset: (x: 2mm, y: 3.2mm), stroke: 0.3pt + silver,
  fill: (x, y) => if x == 1 { wash },
  ..lines.map(it => (text(fill: grey, it.label.en), strong(it.value), arabic(text(fill: grey, it.label.ar)))).flatten(),
))
#for form in data.forms {
  pagebreak(weak: true)
  block(fill: brand, radius: 3mm, inset: 7mm, below: 7mm, text(fill: white, stack(spacing: 5mm,
    ends(data.product), text(size: 20pt, weight: "bold", ends(form.title)))))
  block(width: 100%, below: 7mm, align(center, text(size: 17pt, fill: brand, strong(form.number))))
  if form.warning != none {
    block(stroke: 1.5pt + red, radius: 2mm, inset: 5mm, below: 7mm, text(size: 14pt, weight: "bold", fill: red, ends(form.warning)))
  }
  form.sections.map(section).join()
  text(size: 9pt, fill: grey, ends(form.note))
}
`;

export function nameLine(label: MessageCode, name: string): FormLine {
  return { label: inBoth(label), value: isolateName(name) };
}

export function codeLine(label: MessageCode, code: string | number): FormLine {
  return { label: inBoth(label), value: isolateCode(String(code)) };
}

export function dayLine(label: MessageCode, day: Day): FormLine {
  return {
    label: inBoth(label),
    value: `${isolateCode(formatDay(day, 'en'))}  ·  ${isolateName(formatDay(day, 'ar'))}`,
  };
}

export function renderForms(filename: string, forms: Form[]): Promise<Download> {
  return renderPdf(filename, TEMPLATE, { product: inBoth('productName'), forms });
}
