import type { Call, CallInput, CallReply, Instant, Page } from '@housing/domain';
import { NavigationContext } from '@react-navigation/native';
import type { SerializedError } from '@reduxjs/toolkit';
import { skipToken } from '@reduxjs/toolkit/query';
import { useContext, useEffect, useEffectEvent, useMemo } from 'react';
import { AppState } from 'react-native';
import { t } from '@/i18n';
import type { Failure } from '@/services/failure';
import { request, urlOf } from '@/services/http';
import { api, type Dated, type Read } from './api';
import { useHeadStart } from './headStart';
import { useAppSelector } from './state';

export interface Query<Data> {
  data: Data | undefined;
  /** With `data`, it means that what is shown could not be refreshed. */
  failure: Failure | undefined;
  isFetching: boolean;
  updatedAt: Instant | undefined;
  refetch: () => Promise<unknown>;
}

/** `data` is the first page, for the totals that it may carry. */
export interface PagedQuery<Item, First = unknown> extends Query<First> {
  url: string | undefined;
  items: Item[];
  hasMore: boolean;
  loadMore: () => void;
}

interface QueryOptions {
  /** Looks this often for a change in the reply, or in a list's first page. */
  pollSeconds?: number;
  /** Shows the previous input's reply while the new one loads. Lists always do. */
  keepPrevious?: boolean;
}

/** An input of `null` holds the query back. */
type QueryHook<C extends Call, Result> = (
  ...args: object extends CallInput<C>
    ? [input?: CallInput<C> | null, options?: QueryOptions]
    : [input: CallInput<C> | null, options?: QueryOptions]
) => Result;

type ItemOf<C extends Call> = CallReply<C> extends Page<infer Item> ? Item : never;

function useRead(
  call: Call,
  input: object | null | undefined,
  keptOffline: boolean,
): [Read | typeof skipToken, Dated[] | undefined] {
  const url = input === null ? null : urlOf(call, input);
  const copy = useAppSelector(({ offlineCopies }) => (url ? offlineCopies[url] : undefined));
  return [url ? { url, keptOffline } : skipToken, keptOffline ? copy : undefined];
}

interface Reading<Data> {
  data?: Data;
  currentData?: Data;
  error?: Failure | SerializedError;
  isFetching: boolean;
  hasNextPage?: boolean;
}

/** Only what a screen draws from, or it would render again as its first request leaves. */
function shownPart<Data>(
  read: Read | typeof skipToken,
  {
    data,
    currentData,
    error,
    hasNextPage,
    ...status
  }: Reading<Data> & { isUninitialized: boolean },
): Reading<Data> & { url?: string } {
  const url = read === skipToken ? undefined : read.url;
  const isFetching = url !== undefined && (status.isFetching || status.isUninitialized);
  return { data, currentData, error, hasNextPage, isFetching, url };
}

/** Refetches when the screen comes back to the front, and when a poll there finds a change. */
function useFreshness(
  {
    error,
    isFetching,
    url,
    refetch,
  }: Reading<unknown> & { url?: string; refetch: () => Promise<unknown> },
  shown: Dated | undefined,
  pollSeconds: number | undefined,
): Pick<Query<unknown>, 'failure' | 'isFetching' | 'refetch'> {
  useHeadStart(url);
  const isHeldBack = url === undefined;
  const navigation = useContext(NavigationContext);
  const isOutdated = useEffectEvent(async () => {
    if (navigation?.isFocused() === false || AppState.currentState === 'background') return false;
    if (error || !shown?.version) return true;
    // A failed poll has no version, so the read itself gets to report the failure.
    return (await request({ method: 'HEAD', url })).version !== shown.version;
  });
  useEffect(() => {
    if (isHeldBack) return undefined;
    let isWatching = true;
    const stopListening = navigation?.addListener('focus', () => void refetch());
    const poll = async (): Promise<unknown> => (await isOutdated()) && isWatching && refetch();
    const timer = pollSeconds ? setInterval(poll, pollSeconds * 1000) : undefined;
    return () => {
      isWatching = false;
      stopListening?.();
      clearInterval(timer);
    };
  }, [navigation, isHeldBack, refetch, pollSeconds]);

  const unexpected: Failure = { kind: 'serverFault', message: t('common.serverFault') };
  return {
    failure: error && ('kind' in error ? error : unexpected),
    isFetching,
    refetch: async () => isHeldBack || refetch(),
  };
}

export function defineQuery<C extends Call>(
  call: C,
  { keptOffline = false } = {},
): QueryHook<C, Query<CallReply<C>>> {
  return function useQuery(...[input, options]) {
    const [read, copy] = useRead(call, input, keptOffline);
    const result = api.useReadQuery(read, { selectFromResult: (all) => shownPart(read, all) });
    const freshness = useFreshness(result, result.currentData, options?.pollSeconds);
    const previous = options?.keepPrevious && result.isFetching ? result.data : undefined;
    const isGone = freshness.failure?.kind === 'refused' && freshness.failure.status === 404;
    const reply = isGone ? undefined : (result.currentData ?? copy?.[0] ?? previous);
    return { ...freshness, data: reply?.body as CallReply<C> | undefined, updatedAt: reply?.at };
  };
}

export function definePagedQuery<C extends Call>(
  call: C,
  { keptOffline = false } = {},
): QueryHook<C, PagedQuery<ItemOf<C>, CallReply<C>>> {
  return function usePagedQuery(...[input, options]) {
    const [read, copy] = useRead(call, input, keptOffline);
    const result = api.useReadPagesInfiniteQuery(read, {
      selectFromResult: (all) => shownPart(read, all),
    });
    const previous = result.isFetching ? result.data?.pages : undefined;
    const pages = (result.currentData?.pages ?? copy ?? previous) as
      Dated<Page<ItemOf<C>>>[] | undefined;
    const items = useMemo(() => pages?.flatMap(({ body }) => body.items) ?? [], [pages]);
    return {
      ...useFreshness(result, pages?.[0], options?.pollSeconds),
      data: pages?.[0]?.body as CallReply<C> | undefined,
      updatedAt: pages?.[0]?.at,
      url: result.url,
      items,
      hasMore: Boolean(result.hasNextPage),
      loadMore: () => {
        if (result.hasNextPage && !result.isFetching) void result.fetchNextPage();
      },
    };
  };
}
