import * as logger from 'firebase-functions/logger';
import type Stripe from 'stripe';
import { AppError, hasCode, type ErrorCode } from '@/domain/errors/AppError';

export type CallStripe = <Result>(work: (stripe: Stripe) => Result | Promise<Result>) => Promise<Result>;

// Three tries fit inside a function's minute; the SDK's own 80 seconds would not fit once.
const TIMEOUT_MS = 12_000;

const LIMIT_CODES = ['amount_too_small', 'amount_too_large', 'charge_exceeds_source_limit'];

async function connect(secretKey: string, apiUrl: string) {
  // Loaded on first use, so that operations which move no money do not pay for it at a cold start.
  const { default: Sdk } = await import('stripe');
  const { hostname, port, protocol } = new URL(apiUrl);
  return new Sdk(secretKey, {
    host: hostname,
    port: port || undefined,
    protocol: protocol === 'http:' ? 'http' : 'https',
    timeout: TIMEOUT_MS,
    telemetry: false,
  });
}

function codeFor({ type, code = '' }: Stripe.errors.StripeError): ErrorCode {
  if (type === 'StripeSignatureVerificationError') return 'forbidden';
  if (type === 'StripePermissionError') return 'payouts_not_ready';
  if (LIMIT_CODES.includes(code)) return 'amount_outside_limits';
  return type === 'StripeInvalidRequestError' ? 'payments_refused' : 'payments_unavailable';
}

/** Runs calls to the SDK, and turns its errors into ours. */
export function stripeCaller(secretKey: string, apiUrl: string): CallStripe {
  let connecting: Promise<Stripe> | undefined;
  return async (work) => {
    const stripe = await (connecting ??= connect(secretKey, apiUrl));
    try {
      return await work(stripe);
    } catch (error) {
      if (!(error instanceof stripe.errors.StripeError)) throw error;
      logger.warn('A call to Stripe failed', {
        type: error.type,
        code: error.code,
        request: error.requestId,
      });
      throw new AppError(codeFor(error));
    }
  };
}

/** For `catch`, where a refusal means that there was nothing left to do. */
export function unlessRefused(error: unknown) {
  if (!hasCode(error, 'payments_refused', 'payouts_not_ready')) throw error;
  return null;
}

/** The id of an object that Stripe gives either whole or as its id. */
export const refOf = (object: string | { id: string } | null) =>
  typeof object === 'string' ? object : (object?.id ?? null);

export const instantOf = (unixSeconds: number) => new Date(unixSeconds * 1000).toISOString();
