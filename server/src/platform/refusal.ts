import type { MessageCode, MessageValues } from '@housing/domain';

interface RefusalDetails {
  values?: MessageValues;
  /** The input field that the message belongs beside. */
  field?: string;
  /** How long until a limit lets the caller try again. */
  waitMinutes?: number;
}

/** An expected "no". The HTTP layer words it in the caller's language. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: MessageCode,
    readonly details: RefusalDetails = {},
  ) {
    super(code);
  }
}

/** Input that its schema refused, with a worded message per field. */
export class InvalidInput extends Refusal {
  constructor(readonly fields: Record<string, string>) {
    super(422, 'inputInvalid');
  }
}

export function refuse(code: MessageCode, details?: RefusalDetails): Refusal {
  return new Refusal(422, code, details);
}

/** Also the answer for a record that belongs to someone else. */
export function notFound(): Refusal {
  return new Refusal(404, 'notFound');
}
