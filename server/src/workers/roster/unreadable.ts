import type { MessageCode, MessageValues } from '@housing/domain';

/** Nothing can be taken from the file, for the reason that the code names. */
export class Unreadable extends Error {
  constructor(
    readonly code: MessageCode,
    readonly values: MessageValues = {},
  ) {
    super(code);
  }
}
