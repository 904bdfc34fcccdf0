import { MAX_PHOTO_MEGAPIXELS } from '@housing/domain';
import sharp from 'sharp';
import type { Work } from './context';
import { discardFiles, readStoredFile, storeFile } from './files';
import type { Download } from './http/route';
import { refuse } from './refusal';

export interface StoredPhoto {
  fileKey: string;
  thumbnailKey: string;
}

interface ResizedPhoto {
  full: Buffer;
  thumbnail: Buffer;
}

/** Checked first, so that an upload never reaches sharp's other decoders, such as SVG's. */
const JPEG_PNG_OR_WEBP = /^(ffd8ff|89504e47|52494646.{8}57454250)/;

function shrink(bytes: Buffer, pixels: number): Promise<Buffer> {
  return sharp(bytes)
    .rotate()
    .resize(pixels, pixels, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg()
    .toBuffer();
}

function unreadable(): never {
  throw refuse('photoUnreadable', { field: 'file' });
}

/** Upright JPEGs without the upload's metadata. It is slow, so call it outside any transaction. */
export async function resizePhoto(bytes: Buffer): Promise<ResizedPhoto> {
  if (!JPEG_PNG_OR_WEBP.test(bytes.toString('hex', 0, 12))) unreadable();
  const { width, height } = await sharp(bytes, { limitInputPixels: false })
    .metadata()
    .catch(unreadable);
  // Rounded down, since a "50-megapixel" camera gives a little more.
  if (Math.floor((width * height) / 1e6) > MAX_PHOTO_MEGAPIXELS) {
    throw refuse('photoTooLarge', { field: 'file', values: { limit: MAX_PHOTO_MEGAPIXELS } });
  }
  const full = await shrink(bytes, 1600).catch(unreadable);
  return { full, thumbnail: await shrink(full, 480) };
}

export async function storePhoto(work: Work, photo: ResizedPhoto): Promise<StoredPhoto> {
  return {
    fileKey: await storeFile(work, photo.full),
    thumbnailKey: await storeFile(work, photo.thumbnail),
  };
}

export function discardPhotos(work: Work, photos: readonly StoredPhoto[]): Promise<void> {
  return discardFiles(
    work,
    photos.flatMap(({ fileKey, thumbnailKey }) => [fileKey, thumbnailKey]),
  );
}

export async function photoDownload(
  work: Work,
  photo: StoredPhoto,
  thumbnail: boolean,
): Promise<Download> {
  const bytes = await readStoredFile(work, thumbnail ? photo.thumbnailKey : photo.fileKey);
  return { contentType: 'image/jpeg', bytes, immutable: true };
}
