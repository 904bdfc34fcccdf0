import type { PickedFile } from '@/services/fileTypes';

const SHELF = 'unsent-photos';

/** Resolves once the step's transaction has been written. */
function onShelf<Result>(step: (shelf: IDBObjectStore) => IDBRequest<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const opening = indexedDB.open(SHELF);
    opening.onupgradeneeded = () => opening.result.createObjectStore(SHELF);
    opening.onerror = () => reject(opening.error);
    opening.onsuccess = () => {
      const transaction = opening.result.transaction(SHELF, 'readwrite');
      const request = step(transaction.objectStore(SHELF));
      transaction.oncomplete = () => resolve(request.result);
      transaction.onabort = () => reject(transaction.error);
      opening.result.close();
    };
  });
}

export async function shelvePhoto(name: string, { blob }: PickedFile): Promise<void> {
  await onShelf((shelf) => shelf.put(blob, name));
}

export async function shelvedPhoto(name: string): Promise<PickedFile | undefined> {
  const blob = await onShelf<Blob | undefined>((shelf) => shelf.get(name));
  return blob && { uri: name, name, mimeType: blob.type, blob };
}

export function discardPhoto(name: string): Promise<void> {
  return onShelf((shelf) => shelf.delete(name));
}

export function discardAllPhotos(): Promise<void> {
  return onShelf((shelf) => shelf.clear());
}
