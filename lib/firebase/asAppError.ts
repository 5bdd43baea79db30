import { AppError, isErrorCode, type ErrorCode } from '@/domain/errors/AppError';
import type { ErrorDetails } from '@/domain/errors/words';

interface FirebaseFailure {
  code?: string;
  details?: { code?: unknown; details?: ErrorDetails };
}

// The server gives every failure of its own a code, so a bare one of these never reached it.
const CODES: Partial<Record<string, ErrorCode>> = {
  internal: 'offline',
  unknown: 'offline',
  unavailable: 'offline',
  'deadline-exceeded': 'offline',
  'network-request-failed': 'offline',
  unauthenticated: 'signed_out',
  'permission-denied': 'forbidden',
};

/** Rethrows what Firebase threw as the error that screens know. */
export function rethrow(thrown: unknown): never {
  throw asAppError(thrown);
}

export function asAppError(thrown: unknown): AppError {
  if (thrown instanceof AppError) return thrown;
  const { code = '', details } = thrown as FirebaseFailure;
  if (isErrorCode(details?.code)) return new AppError(details.code, details.details);
  return Object.assign(new AppError(CODES[code.replace(/^\w+\//, '')] ?? 'unexpected'), { cause: thrown });
}
