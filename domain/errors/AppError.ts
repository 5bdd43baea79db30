import { accountErrors } from '../account/errors';
import { applicationsErrors } from '../applications/errors';
import { copilotErrors } from '../copilot/errors';
import { importsErrors } from '../imports/errors';
import { leasesErrors } from '../leases/errors';
import { maintenanceErrors } from '../maintenance/errors';
import { messagesErrors } from '../messages/errors';
import { paymentsErrors } from '../payments/errors';
import { planErrors } from '../plan/errors';
import { privacyErrors } from '../privacy/errors';
import { propertiesErrors } from '../properties/errors';
import { rentErrors } from '../rent/errors';
import { reportsErrors } from '../reports/errors';
import { signingErrors } from '../signing/errors';
import { tenantsErrors } from '../tenants/errors';
import type { ErrorDetails, ErrorWords } from './words';

const WORDS = {
  offline: 'We could not reach Leasemoor. Check your connection and try again.',
  unexpected: 'Something went wrong on our side. Please try again.',
  signed_out: 'Sign in to continue.',
  forbidden: 'Your account cannot do that.',
  not_found: 'We could not find that. It may have been removed.',
  invalid: ({ problem }) => String(problem ?? 'Some of what you entered is not valid.'),
  rate_limited: 'That was tried too many times. Please wait an hour and try again.',
  timeout: 'The AI service took too long. Everything you entered is kept.',
  ...accountErrors,
  ...applicationsErrors,
  ...copilotErrors,
  ...importsErrors,
  ...leasesErrors,
  ...maintenanceErrors,
  ...messagesErrors,
  ...paymentsErrors,
  ...planErrors,
  ...privacyErrors,
  ...propertiesErrors,
  ...rentErrors,
  ...reportsErrors,
  ...signingErrors,
  ...tenantsErrors,
} satisfies ErrorWords;

export type ErrorCode = keyof typeof WORDS;

export const isErrorCode = (code: unknown): code is ErrorCode =>
  typeof code === 'string' && Object.hasOwn(WORDS, code);

/** A refusal that a user can act on. Only its code and details cross the network. */
export class AppError extends Error {
  readonly code: ErrorCode;
  readonly details: ErrorDetails;

  constructor(code: ErrorCode, details: ErrorDetails = {}) {
    const words: ErrorWords[string] = WORDS[code];
    super(typeof words === 'string' ? words : words(details));
    this.code = code;
    this.details = details;
  }
}

export const hasCode = (error: unknown, ...codes: ErrorCode[]): error is AppError =>
  error instanceof AppError && codes.includes(error.code);

/** What to tell the user about anything that was thrown. */
export const messageOf = (error: unknown) => (error instanceof AppError ? error.message : WORDS.unexpected);
