import { AppError } from '@/domain/errors/AppError';
import type { ReturnTo } from '@/domain/payments/operations';
import type { Context } from '../core/job';

export function paymentService({ services }: Context) {
  if (!services.payments) throw new AppError('payments_not_offered');
  return services.payments;
}

/** The service returns only to web addresses, so a phone goes by a page that hands over to the app. */
export const returnUrl = ({ services }: Context, returnTo: ReturnTo, path: string) =>
  services.appUrl + (returnTo === 'web' ? path : `/return?to=${encodeURIComponent(path)}`);
