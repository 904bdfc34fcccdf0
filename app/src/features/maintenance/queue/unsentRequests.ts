import type { Id, NewRequest } from '@housing/domain';
import { createSlice, nanoid, type PayloadAction } from '@reduxjs/toolkit';
import type { PickedFile } from '@/services/fileTypes';
import type { AppThunk, KeptState } from '@/store';
import { discardAllPhotos, discardPhoto, shelvePhoto } from './photoShelf';

export interface UnsentRequest {
  /** Also its Idempotency-Key, so that no retry can make a second request. */
  key: string;
  input: NewRequest;
  /** Those still to send. */
  photos: { position: number; name: string }[];
  /** Known once the server has the text. */
  requestId?: Id;
  /** Why the server said no. It then waits for the user. */
  refusal?: string;
}

declare module '@/store/state' {
  interface AppState {
    unsentRequests: { items: UnsentRequest[] };
  }
}

type Change = Pick<UnsentRequest, 'key'> & Partial<UnsentRequest>;

const slice = createSlice({
  name: 'unsentRequests',
  initialState: { items: [] as UnsentRequest[] },
  reducers: {
    requestQueued(state, { payload }: PayloadAction<UnsentRequest>) {
      state.items.push(payload);
    },
    /** A request leaves the queue when the server has its text and every photo. */
    unsentChanged(state, { payload }: PayloadAction<Change>) {
      state.items = state.items
        .map((item) => (item.key === payload.key ? { ...item, ...payload } : item))
        .filter(({ requestId, photos }) => !requestId || photos.length > 0);
    },
    unsentDropped(state, { payload: key }: PayloadAction<string>) {
      state.items = state.items.filter((item) => item.key !== key);
    },
  },
});

export const { unsentChanged } = slice.actions;

export const unsentRequests: KeptState = {
  slice,
  countUnsent: (state) => state.unsentRequests.items.length,
  wipe: discardAllPhotos,
};

export function queueRequest(input: NewRequest, picked: PickedFile[]): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const key = nanoid();
    const photos = await Promise.all(
      picked.map(async (file, index) => {
        const photo = { position: index + 1, name: `${key}-${index + 1}.jpg` };
        await shelvePhoto(photo.name, file);
        return photo;
      }),
    );
    dispatch(slice.actions.requestQueued({ key, input, photos }));
  };
}

export function dropUnsent({ key, photos }: UnsentRequest): AppThunk<Promise<void>> {
  return async (dispatch) => {
    dispatch(slice.actions.unsentDropped(key));
    await Promise.all(photos.map(({ name }) => discardPhoto(name)));
  };
}
