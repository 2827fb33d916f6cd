/** Why a text is not the MRZ of a passport or an identity card. */
export type MrzErrorCode =
  'format' | 'check_digit' | 'invalid_date' | 'visa' | 'driving_licence' | 'residence_permit';

/** Where the fault is. `lines` is the text as a whole, and `composite` the final check digit. */
export type MrzField =
  | 'lines'
  | 'kind'
  | 'issuingCountry'
  | 'name'
  | 'number'
  | 'birthDate'
  | 'nationality'
  | 'sex'
  | 'expiry'
  | 'optionalData'
  | 'composite';

/** A refused MRZ. The message names the cause and the field, and never quotes the holder's data. */
export class MrzError extends Error {
  override readonly name = 'MrzError';
  readonly code: MrzErrorCode;
  readonly field: MrzField;

  constructor(code: MrzErrorCode, field: MrzField, explanation: string) {
    super(`MRZ refused (${code} in ${field}): ${explanation}`);
    this.code = code;
    this.field = field;
  }
}
