import { MAX_ROSTER_ROWS, type MessageCode, type MessageValues } from '@housing/domain';

/** Nothing can be taken from the file, for the reason that the code names. */
export class Unreadable extends Error {
  constructor(
    readonly code: MessageCode,
    readonly values: MessageValues = {},
  ) {
    super(code);
  }
}

export function tooManyRows(): Unreadable {
  return new Unreadable('rosterTooManyRows', { limit: MAX_ROSTER_ROWS.toLocaleString('en') });
}
