import { addHours, type Instant } from '@housing/domain';
import { workAt, type Work } from '../platform/context';
import type { Cast } from './accounts';

/** What each step of the sample data works with. */
export interface Scene extends Cast {
  /** The open transaction, at a time this many days before now. Fractions are fine. */
  daysAgo: (days: number) => Work;
}

export function timeTravel(work: Work): Scene['daysAgo'] {
  return (days) => {
    const then: Instant = addHours(work.now, -24 * days);
    return { ...workAt(work, then), effects: work.effects };
  };
}
