import { isolateCode, isolateName, type Day, type WorkerRow } from '@housing/domain';
import type { Download } from '../../platform/http/route';
import { dayInBoth, inBoth, renderPdf } from '../../platform/pdf/renderPdf';

type Slip = Pick<WorkerRow, 'name' | 'idLastFour' | 'bed'> & { code: string };

const TEMPLATE = `
#set page(margin: 8mm)
#set text(size: 8pt)
#set block(breakable: false)
#let words = data.words
#let spot(label, value) = [#text(fill: grey, label.en) #strong(value) #text(fill: grey, label.ar)]
#let slip(it) = block(width: 100%, height: 56mm, inset: 4mm, align(center + horizon, stack(
  spacing: 2.8mm,
  text(size: if it.name.clusters().len() > 40 { 8pt } else { 12pt }, strong(it.name)),
  text(fill: grey, it.hint),
  if it.room == none { [#words.noBed.en #h(4mm) #words.noBed.ar] } else {
    [#spot(words.room, it.room) #h(6mm) #spot(words.bed, it.bed)]
  },
  text(size: 7.5pt, words.instruction.en),
  arabic(text(size: 7.5pt, words.instruction.ar)),
  box(fill: wash, radius: 2mm, inset: 2.5mm, text(size: 19pt, fill: brand, tracking: 1pt, strong(it.code))),
  text(size: 7pt, fill: grey, grid(columns: 2, gutter: 4mm,
    words.validity.en + " " + data.lastDay.en, arabic(words.validity.ar + " " + data.lastDay.ar))),
)))
#for sheet in data.slips.chunks(10) {
  pagebreak(weak: true)
  grid(columns: (1fr, 1fr), stroke: (paint: grey, thickness: 0.3pt, dash: "dashed"), ..sheet.map(slip))
}
`;

/** Ten slips to a sheet, to be cut apart. */
export function renderSlips(slips: Slip[], lastDay: Day): Promise<Download> {
  return renderPdf('invite-slips.pdf', TEMPLATE, {
    lastDay: dayInBoth(lastDay),
    words: {
      room: inBoth('pdfRoom'),
      bed: inBoth('pdfBed'),
      noBed: inBoth('slipNoBed'),
      instruction: inBoth('slipInstruction'),
      validity: inBoth('slipValidity'),
    },
    slips: slips.map(({ name, idLastFour, bed, code }) => ({
      name: isolateName(name),
      // The end of the ID tells namesakes apart.
      hint: [isolateCode(`…${idLastFour}`), bed && isolateName(bed.propertyName)]
        .filter(Boolean)
        .join(' · '),
      room: bed && isolateCode(bed.roomLabel),
      bed: bed && isolateCode(bed.bedLabel),
      code,
    })),
  });
}
