import { checkInput, hasBody, idSchema, type Call, type Language } from '@housing/domain';
import type { FastifyRequest } from 'fastify';
import { InvalidInput, notFound, Refusal, refuse } from '../refusal';
import type { UploadedFile } from './route';

interface Sent {
  fields: unknown;
  file?: UploadedFile;
}

const MEGABYTE = 1024 * 1024;

async function readUpload(request: FastifyRequest, megabytes: number): Promise<Sent> {
  const fields = new Map<string, unknown>();
  let file: UploadedFile | undefined;
  const limits = { files: 1, fields: 20, fieldSize: 4096, fileSize: megabytes * MEGABYTE };
  try {
    for await (const part of request.parts({ limits })) {
      if (part.type === 'file') file = { name: part.filename, bytes: await part.toBuffer() };
      else fields.set(part.fieldname, part.value);
    }
  } catch (error) {
    throw error instanceof request.server.multipartErrors.RequestFileTooLargeError
      ? refuse('fileTooLarge', { field: 'file', values: { megabytes } })
      : new Refusal(400, 'requestUnreadable');
  }
  if (!file) throw refuse('fileMissing', { field: 'file' });
  return { fields: Object.fromEntries(fields), file };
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
    : { fields: hasBody(call) ? (request.body ?? {}) : request.query };
  const checked = call.input && checkInput(call.input, sent.fields, language);
  if (checked?.fields) throw new InvalidInput(checked.fields);
  return { ...checked?.value, ...ids, ...(sent.file && { file: sent.file }) };
}
