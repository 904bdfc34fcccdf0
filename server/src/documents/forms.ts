import { isolateCode, isolateName, type City, type Day, type MessageCode } from '@housing/domain';
import type { Download } from '../platform/http/route';
import { dayInBoth, inBoth, renderPdf, type Bilingual } from '../platform/pdf/renderPdf';

/** A value between its English and its Arabic label. */
export interface FormLine {
  label: Bilingual;
  value: string | Bilingual;
}

/** A certificate and a contract are both a titled form, which starts on a page of its own. */
export interface Form {
  title: Bilingual;
  number: string;
  warning: Bilingual | null;
  sections: FormLine[][];
  note: Bilingual;
}

/** Blocks that may not break across pages are laid out in half the time. */
const TEMPLATE = `
#set page(margin: 18mm)
#set text(size: 10pt)
#set block(breakable: false)
#let ends(words) = grid(columns: (1fr, 1fr), gutter: 8mm, align: (left, right), words.en, arabic(words.ar))
#let shown(value) = text(weight: "bold", if type(value) == str { value } else {
  grid(columns: (1fr, 1fr), value.en, arabic(value.ar))
})
#let section(lines) = block(below: 6mm, grid(
  columns: (1fr, 1.8fr, 1fr), align: (left + horizon, center + horizon, right + horizon),
  inset: (x: 2.5mm, y: 3.2mm), stroke: 0.3pt + silver, fill: (none, wash, none),
  ..lines.map(it => (text(fill: grey, it.label.en), shown(it.value), arabic(text(fill: grey, it.label.ar)))).flatten(),
))
#for form in data.forms {
  set page(footer: align(center, text(size: 8pt, fill: grey, form.number)))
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
  return { label: inBoth(label), value: dayInBoth(day) };
}

export interface PrintedProperty {
  propertyName: string;
  address: string;
  district: string;
  city: City;
  licenceNo: string;
}

export function propertyLines(property: PrintedProperty): FormLine[] {
  return [
    nameLine('pdfProperty', property.propertyName),
    nameLine('pdfAddress', property.address),
    nameLine('pdfDistrict', property.district),
    { label: inBoth('pdfCity'), value: inBoth(`city.${property.city}`) },
    codeLine('pdfLicence', property.licenceNo),
  ];
}

export function renderForms(filename: string, forms: Form[]): Promise<Download> {
  return renderPdf(filename, TEMPLATE, { product: inBoth('productName'), forms });
}
