import type { Instant, Page } from '@housing/domain';
import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import type { AxiosRequestConfig } from 'axios';
import { isAnswered, type Failure } from '@/services/failure';
import { request } from '@/services/http';
import { serverNow } from '@/services/serverClock';
import { sessionToken } from '@/services/token';
import { sessionExpired } from './session';

export interface Read {
  url: string;
  keptOffline: boolean;
}

/** A reply, and when it came. */
export interface Dated<Body = unknown> {
  body: Body;
  at: Instant;
}

interface Write {
  config: AxiosRequestConfig;
  changesData: boolean;
}

const baseQuery: BaseQueryFn<AxiosRequestConfig, unknown, Failure> = async (config, store) => {
  const sentToken = sessionToken.get();
  const { data, failure } = await request(config);
  if (!failure) return { data };
  // A late 401 for an earlier session must not end the present one.
  if (failure.kind === 'signedOut' && sentToken && sentToken === sessionToken.get()) {
    await sessionToken.forget();
    store.dispatch(sessionExpired());
  }
  return { error: failure };
};

const dated = <Body>(body: Body): Dated<Body> => ({ body, at: serverNow() });

/** Beds, workers, contracts and figures all move together, so any write refreshes every read. */
export const EVERYTHING = ['server' as const];

export const api = createApi({
  baseQuery,
  tagTypes: EVERYTHING,
  refetchOnMountOrArgChange: true,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  endpoints: (build) => ({
    read: build.query<Dated, Read>({
      query: ({ url }) => ({ url }),
      transformResponse: dated,
      providesTags: EVERYTHING,
    }),
    readPages: build.infiniteQuery<Dated<Page<unknown>>, Read, string>({
      query: ({ queryArg, pageParam }) => ({
        url: queryArg.url,
        params: pageParam ? { cursor: pageParam } : {},
      }),
      infiniteQueryOptions: { initialPageParam: '', getNextPageParam: ({ body }) => body.next },
      transformResponse: dated<Page<unknown>>,
      providesTags: EVERYTHING,
    }),
    write: build.mutation<unknown, Write>({
      query: ({ config }) => config,
      // A refusal refreshes too: it often means that the screen was out of date.
      invalidatesTags: (_, failure, { changesData }) =>
        changesData && isAnswered(failure) ? EVERYTHING : [],
    }),
  }),
});
