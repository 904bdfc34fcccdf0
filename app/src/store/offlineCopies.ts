import { createSlice, isAnyOf } from '@reduxjs/toolkit';
import { api, type Dated } from './api';
import { sessionExpired } from './session';

/** Android cannot read back more than 2 MB of saved state, so a list keeps its first page only. */
const MAX_COPIES = 40;
const { read, readPages } = api.endpoints;

/** The last replies to the reads that are kept offline, by URL, oldest first. */
type OfflineCopies = Record<string, Dated[]>;

function withCopy(copies: OfflineCopies, url: string, pages: Dated[] | null): OfflineCopies {
  const others = Object.entries(copies).filter(([other]) => other !== url);
  return Object.fromEntries(pages ? [...others, [url, pages]].slice(-MAX_COPIES) : others);
}

export const offlineCopiesSlice = createSlice({
  name: 'offlineCopies',
  initialState: {} as OfflineCopies,
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addCase(sessionExpired, () => ({}))
      .addMatcher(isAnyOf(read.matchFulfilled, readPages.matchFulfilled), (copies, action) => {
        const { url, keptOffline } = action.meta.arg.originalArgs;
        const pages =
          'pages' in action.payload ? action.payload.pages.slice(0, 1) : [action.payload];
        return keptOffline ? withCopy(copies, url, pages as Dated[]) : copies;
      })
      .addMatcher(read.matchRejected, (copies, { meta, payload }) => {
        const isGone = (payload as { status?: number } | undefined)?.status === 404;
        return isGone ? withCopy(copies, meta.arg.originalArgs.url, null) : copies;
      }),
});
