import sharp from 'sharp';
import type { Work } from './context';
import { readStoredFile, storeFile } from './files';
import type { Download } from './http/route';
import { refuse } from './refusal';

export interface StoredPhoto {
  fileKey: string;
  thumbnailKey: string;
}

/** Checked first, so that an upload never reaches sharp's other decoders, such as SVG's. */
const JPEG_PNG_OR_WEBP = /^(ffd8ff|89504e47|52494646.{8}57454250)/;

function shrink(bytes: Buffer, pixels: number): Promise<Buffer> {
  return sharp(bytes, { limitInputPixels: 51_000_000 })
    .rotate()
    .resize(pixels, pixels, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg()
    .toBuffer();
}

/** Stores an upload as an upright JPEG without its metadata, with a thumbnail. */
export async function storePhoto(work: Work, bytes: Buffer): Promise<StoredPhoto> {
  const unreadable = refuse('photoUnreadable', { field: 'file' });
  if (!JPEG_PNG_OR_WEBP.test(bytes.toString('hex', 0, 12))) throw unreadable;
  const photo = await shrink(bytes, 1600).catch(() => Promise.reject(unreadable));
  const thumbnail = await shrink(photo, 480);
  return { fileKey: await storeFile(work, photo), thumbnailKey: await storeFile(work, thumbnail) };
}

export async function photoDownload(
  work: Work,
  photo: StoredPhoto,
  thumbnail: boolean,
): Promise<Download> {
  const bytes = await readStoredFile(work, thumbnail ? photo.thumbnailKey : photo.fileKey);
  return { contentType: 'image/jpeg', bytes, immutable: true };
}
