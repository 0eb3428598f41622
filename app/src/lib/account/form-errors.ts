import { KeepsakeError, codeOf, type ErrorCode } from '@keepsake/core';
import { errorText } from '../../i18n';

type Field = 'email' | 'password' | 'newPassword' | 'repeat' | 'phrase' | 'invitation' | 'name';

/** A refusal that the interface itself finds, in the user's words. */
export class FormProblem extends Error {
  readonly field: Field | undefined;

  constructor(message: string, field?: Field) {
    super(message);
    this.field = field;
  }
}

const FIELDS: Partial<Record<ErrorCode, Field>> = {
  invalid_email: 'email',
  email_taken: 'email',
  wrong_password: 'password',
  weak_password: 'newPassword',
  password_too_long: 'newPassword',
  wrong_phrase: 'phrase',
  phrase_unknown_word: 'phrase',
  phrase_length: 'phrase',
  phrase_checksum: 'phrase',
  invitation_required: 'invitation',
  wrong_invitation: 'invitation',
  invalid_name: 'name',
};

export type PlacedError = Partial<Record<Field | 'form', string>>;

/** An error's words, under the field that they are about or else under `form`. */
export function placeError(error: unknown): PlacedError {
  if (error instanceof FormProblem) return { [error.field ?? 'form']: error.message };
  // A countdown says it instead.
  if (!error || codeOf(error) === 'too_many_attempts') return {};
  return { [FIELDS[codeOf(error)] ?? 'form']: errorText(error) };
}

export function waitOf(error: unknown): number {
  return error instanceof KeepsakeError ? Number(error.details.retryAfterSeconds ?? 0) : 0;
}
