import { MAX_REQUEST_PHOTOS } from '@housing/domain';
import { useState } from 'react';
import type { PickedFile } from '@/services/fileTypes';
import { pickPhotos, type PhotoSource } from '@/services/pickPhotos';

export interface Photos {
  files: PickedFile[];
  /** Where the photos came from that are not yet among `files`. */
  resizing: PhotoSource | undefined;
  problem: 'denied' | 'unreadable' | undefined;
  add: (source: PhotoSource) => Promise<void>;
  remove: (file: PickedFile) => void;
}

export function usePhotos(): Photos {
  const [files, setFiles] = useState<PickedFile[]>([]);
  const [resizing, setResizing] = useState<PhotoSource>();
  const [problem, setProblem] = useState<Photos['problem']>();

  async function add(source: PhotoSource): Promise<void> {
    setProblem(undefined);
    const room = MAX_REQUEST_PHOTOS - files.length;
    const picked = await pickPhotos(source, room, () => setResizing(source)).catch(
      () => 'unreadable' as const,
    );
    setResizing(undefined);
    if (typeof picked === 'string') setProblem(picked);
    else setFiles((before) => [...before, ...picked]);
  }

  const remove = (file: PickedFile): void => setFiles(files.filter((other) => other !== file));
  return { files, resizing, problem, add, remove };
}
