import type { Presence } from '@housing/domain';

/** In the order in which the desk deals with them. */
export const PRESENCES = ['notArrived', 'in', 'onLeave'] as const satisfies (keyof Presence)[];
