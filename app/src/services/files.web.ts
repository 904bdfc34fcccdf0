import type { FetchedFile, FileAction, PickedFile } from './fileTypes';

const openUrls: string[] = [];

export function toFormPart({ blob }: PickedFile): Blob {
  if (!blob) throw new Error('A file picked on the web must carry its blob.');
  return blob;
}

/** A PDF to preview or print opens in the browser's own viewer; anything else is saved. */
export async function presentFile({ name, bytes }: FetchedFile, action: FileAction): Promise<void> {
  const isPdf = name.endsWith('.pdf');
  const type = isPdf ? 'application/pdf' : 'application/octet-stream';
  const href = URL.createObjectURL(new Blob([bytes], { type }));
  openUrls.push(href);
  if (isPdf && action !== 'share' && window.open(href)) return;
  Object.assign(document.createElement('a'), { href, download: name }).click();
}

export async function removeCachedFiles(): Promise<void> {
  openUrls.splice(0).forEach((url) => URL.revokeObjectURL(url));
}
