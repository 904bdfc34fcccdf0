/** A file to upload. Phones read it from `uri`; the web needs the `blob`. */
export interface PickedFile {
  uri: string;
  name: string;
  mimeType: string;
  blob?: Blob;
}

export interface FetchedFile {
  name: string;
  bytes: ArrayBuffer;
}

export type FileAction = 'share' | 'preview' | 'print';
