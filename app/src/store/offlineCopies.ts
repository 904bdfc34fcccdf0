import { createSlice, isAnyOf } from '@reduxjs/toolkit';
import { api, type Dated } from './api';
import { sessionExpired } from './session';

/**
 * Android cannot read back more than 2 MB of saved state, so a list keeps its first page only. Each
 * call has its own share, or looking through rooms would push the dashboard out.
 */
export const COPIES_PER_CALL = 10;
const { read, readPages } = api.endpoints;

/** The last replies to the reads that are kept offline, by URL, oldest first. */
type OfflineCopies = Record<string, Dated[]>;

function callOf(url: string): string {
  return url.replace(/\?.*|\d+/g, '');
}

function withCopy(copies: OfflineCopies, url: string, pages: Dated[] | null): OfflineCopies {
  const others = Object.entries(copies).filter(([other]) => other !== url);
  if (!pages) return Object.fromEntries(others);
  const surplus = others.filter(([other]) => callOf(other) === callOf(url)).at(-COPIES_PER_CALL);
  return Object.fromEntries([...others.filter((copy) => copy !== surplus), [url, pages]]);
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
