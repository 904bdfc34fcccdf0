import {
  checkInput,
  hasBody,
  idSchema,
  MAX_SELECTION,
  type Call,
  type Language,
} from '@housing/domain';
import type { FastifyRequest } from 'fastify';
import { InvalidInput, notFound, Refusal, refuse } from '../refusal';
import type { UploadedFile } from './route';

interface Sent {
  fields: object;
  file?: UploadedFile;
}

export const MEGABYTE = 1024 * 1024;
const FORM_LIMITS = { files: 1, fields: 20, fieldSize: 4096 };

export function bodyLimitOf({ maxBodyMegabytes = 1 }: Call): number {
  return maxBodyMegabytes * MEGABYTE;
}

async function readUpload(request: FastifyRequest, megabytes: number): Promise<Sent> {
  const tooLarge = refuse('fileTooLarge', { field: 'file', values: { megabytes } });
  const fileSize = megabytes * MEGABYTE;
  // The slack is for the form's other parts.
  if (Number(request.headers['content-length']) > fileSize + MEGABYTE) throw tooLarge;

  const fields = new Map<string, unknown>();
  let file: UploadedFile | undefined;
  try {
    for await (const part of request.parts({ limits: { ...FORM_LIMITS, fileSize } })) {
      if (part.type === 'file') file = { name: part.filename, bytes: await part.toBuffer() };
      else fields.set(part.fieldname, part.value);
    }
  } catch (error) {
    const isTooLarge = error instanceof request.server.multipartErrors.RequestFileTooLargeError;
    throw isTooLarge ? tooLarge : new Refusal(400, 'requestUnreadable');
  }
  if (!file) throw refuse('fileMissing', { field: 'file' });
  return { fields: Object.fromEntries(fields), file };
}

function readFields(fields: unknown): Sent {
  if (typeof fields === 'object' && !Array.isArray(fields)) return { fields: fields ?? {} };
  throw new Refusal(400, 'requestUnreadable');
}

/** A schema checks a list's items before its length, which on a huge list takes seconds. */
function refuseHugeLists(fields: object): void {
  for (const [field, value] of Object.entries(fields)) {
    if (Array.isArray(value) && value.length > MAX_SELECTION) {
      throw refuse('tooMany', { field, values: { limit: MAX_SELECTION } });
    }
  }
}

/** The path's ids, the checked fields and any uploaded file, as one object. */
export async function readInput(
  request: FastifyRequest,
  call: Call,
  language: Language,
): Promise<{ file?: UploadedFile }> {
  const ids = request.params as Record<string, string>;
  if (Object.values(ids).some((id) => !idSchema.safeParse(id).success)) throw notFound();

  const sent = call.upload
    ? await readUpload(request, call.upload.maxMegabytes)
    : readFields(hasBody(call) ? (request.body ?? {}) : request.query);
  refuseHugeLists(sent.fields);
  const checked = call.input && checkInput(call.input, sent.fields, language);
  if (checked?.fields) throw new InvalidInput(checked.fields);
  return { ...checked?.value, ...ids, ...(sent.file && { file: sent.file }) };
}
