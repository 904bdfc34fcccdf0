/**
 * A one-page PDF of Latin text lines, the first as a title. It is written out directly, because
 * starting the typesetter would add a second and a process to every start with sample data.
 */
export function drawPaper([title, ...lines]: string[]): Buffer {
  const body = lines.map((line) => `0 -28 Td (${line}) Tj`).join(' ');
  const drawing = `3 w 40 40 515 762 re S BT /F 26 Tf 80 720 Td (${title}) Tj /F 14 Tf 0 -20 Td ${body} ET`;
  const font = '<</Type/Font/Subtype/Type1/BaseFont/Helvetica>>';
  const objects = [
    '<</Type/Catalog/Pages 2 0 R>>',
    '<</Type/Pages/Kids[3 0 R]/Count 1>>',
    `<</Type/Page/Parent 2 0 R/MediaBox[0 0 595 842]/Contents 4 0 R/Resources<</Font<</F ${font}>>>>>>`,
    `<</Length ${drawing.length}>>stream\n${drawing}\nendstream`,
  ];
  let file = '%PDF-1.4\n';
  let index = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  for (const [place, object] of objects.entries()) {
    index += `${String(file.length).padStart(10, '0')} 00000 n \n`;
    file += `${place + 1} 0 obj\n${object}\nendobj\n`;
  }
  const trailer = `trailer<</Size ${objects.length + 1}/Root 1 0 R>>\nstartxref\n${file.length}\n%%EOF\n`;
  return Buffer.from(file + index + trailer, 'latin1');
}
