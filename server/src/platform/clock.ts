import type { Instant } from '@housing/domain';

export interface Clock {
  now: () => Instant;
}

export const systemClock: Clock = { now: () => new Date().toISOString() };
