import { documentCalls, rosterCalls, type Call } from '@housing/domain';
import sharp from 'sharp';
import { renderPdf } from '../../platform/pdf/renderPdf';
import type { CallOptions } from '../client';

export const ROSTER = 'Name,ID number,Nationality,Gender\nRafiq Islam,2345678901,BD,male';

const create = { width: 8, height: 8, channels: 3, background: 'teal' } as const;
const photo = await sharp({ create }).jpeg().toBuffer();
let pdf: Uint8Array | undefined;

/** The options with which a call sends a good file, if it takes one. */
export async function withFile(call: Call): Promise<CallOptions> {
  if (!call.upload) return {};
  if (call === rosterCalls.importFile) return { file: { name: 'crew.csv', bytes: ROSTER } };
  if (call !== documentCalls.uploadCompliance) return { file: { name: 'a.jpg', bytes: photo } };
  pdf ??= (await renderPdf('licence.pdf', 'Licence', {})).bytes;
  return { file: { name: 'licence.pdf', bytes: pdf } };
}
