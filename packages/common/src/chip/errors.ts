export type ChipFailure =
  /** The radio lost the chip, or an answer was damaged on its way. */
  | 'lost'
  /** The chip does not accept the key taken from the printed strip. */
  | 'wrong_key'
  /** The chip answers, but not as a passport or ID card that we can read. */
  | 'unreadable';

/** A read that did not finish. It says nothing of whether the document is genuine. */
export class ChipError extends Error {
  constructor(
    readonly failure: ChipFailure,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}
