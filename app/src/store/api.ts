import type { Instant, Page } from '@housing/domain';
import type { Dispatch } from '@reduxjs/toolkit';
import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import type { AxiosRequestConfig } from 'axios';
import type { Failure } from '@/services/failure';
import { request, type Answer } from '@/services/http';
import { serverNow } from '@/services/serverClock';
import { sessionToken } from '@/services/token';
import { headStartOf } from './headStart';
import { sessionExpired } from './session';

export interface Read {
  url: string;
  keptOffline: boolean;
}

/** A reply, and when it came. */
export interface Dated<Body = unknown> {
  body: Body;
  at: Instant;
  version?: string;
}

/** Sends a request, and returns the user to sign-in if the server no longer knows them. */
export async function requestInSession(
  config: AxiosRequestConfig,
  dispatch: Dispatch,
): Promise<Answer> {
  const sentToken = sessionToken.get();
  const outcome = await (headStartOf(config) ?? request(config));
  // A late 401 for an earlier session must not end the present one.
  if (outcome.failure?.kind === 'signedOut' && sentToken && sentToken === sessionToken.get()) {
    await sessionToken.forget();
    dispatch(sessionExpired());
  }
  return outcome;
}

const baseQuery: BaseQueryFn<AxiosRequestConfig, unknown, Failure> = async (config, store) => {
  const { data, failure, version } = await requestInSession(config, store.dispatch);
  return failure ? { error: failure } : { data, meta: { version } };
};

const dated = <Body>(body: Body, meta?: object): Dated<Body> => ({
  ...meta,
  body,
  at: serverNow(),
});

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
        params: pageParam ? { cursor: pageParam } : undefined,
      }),
      infiniteQueryOptions: { initialPageParam: '', getNextPageParam: ({ body }) => body.next },
      transformResponse: dated<Page<unknown>>,
      providesTags: EVERYTHING,
    }),
  }),
});
