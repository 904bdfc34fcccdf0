import { strFromU8, unzipSync } from 'fflate';
import { extractText } from 'unpdf';
import { XLSX_TYPE } from '../platform/http/route';

/** Arabic comes back with its ligatures swapped, so look for numbers and Latin text only. */
export async function textOfPdf(bytes: Uint8Array): Promise<string> {
  return (await extractText(new Uint8Array(bytes), { mergePages: true })).text;
}

/** What can be read in a reply: a PDF's text, a workbook's XML, or else the body itself. */
export async function textOfReply(reply: Response): Promise<string> {
  const type = reply.headers.get('content-type');
  const bytes = new Uint8Array(await reply.arrayBuffer());
  if (type === 'application/pdf') return textOfPdf(bytes);
  const parts = type === XLSX_TYPE ? Object.values(unzipSync(bytes)) : [bytes];
  return parts.map((part) => strFromU8(part)).join('');
}
