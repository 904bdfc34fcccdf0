import type { Id, Instant } from '@housing/domain';
import type { Work } from '../context';
import { countUses, DAY_MINUTES } from '../limits';

export interface DailyCap {
  messagesPerDay: number;
  /** Whether the operator has accepted this user, which nobody can bring about alone. */
  isVetted: (work: Pick<Work, 'db'>, userId: Id) => Promise<boolean>;
}

export const DEFAULT_MESSAGES_PER_DAY = 5000;

/** Anyone can ask for a code or sign up, so strangers can use up only this much of the cap. */
const STRANGERS_SHARE = 1 / 5;

/** Counts one message. If it may not go yet, gives the time at which it may. */
export async function countMessage(
  work: Pick<Work, 'db' | 'now'>,
  { messagesPerDay, isVetted }: DailyCap,
  sentFor: Id | null,
): Promise<Instant | undefined> {
  const all = { name: 'messages', max: messagesPerDay, minutes: DAY_MINUTES };
  const share = { ...all, max: Math.ceil(messagesPerDay * STRANGERS_SHARE) };
  const isStranger = !sentFor || !(await isVetted(work, sentFor));
  const shareResetsAt = isStranger ? await countUses(work, share, 'strangers') : undefined;
  return shareResetsAt ?? countUses(work, all, 'everyone');
}
