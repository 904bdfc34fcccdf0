import type { AxiosRequestConfig } from 'axios';
import { useEffect, useMemo } from 'react';
import { request, type Answer } from '@/services/http';

const underWay = new Map<string | undefined, Promise<Answer>>();

/**
 * Sends a read while its screen is still being drawn; a query hook asks only afterwards. Call it
 * after that hook, whose effect takes the read over before this one's forgets it.
 */
export function useHeadStart(url: string | undefined): void {
  useMemo(() => {
    if (!url || underWay.has(url)) return;
    const answer = request({ url }).finally(() => underWay.delete(url));
    underWay.set(url, answer);
  }, [url]);
  useEffect(() => void underWay.delete(url), [url]);
}

export function headStartOf({
  method,
  url,
  params,
}: AxiosRequestConfig): Promise<Answer> | undefined {
  return method || params ? undefined : underWay.get(url);
}
