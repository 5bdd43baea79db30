import { openAuthSessionAsync } from 'expo-web-browser';
import type { ReturnTo } from '@/domain/payments/operations';

export const returnTo: ReturnTo = 'phone';

/**
 * Opens one of the payment service's pages, which refuse to load in a web view.
 * `whenBack` runs once the user has finished or closed it.
 */
export async function visitHostedPage(url: string, whenBack: () => unknown) {
  await openAuthSessionAsync(url, 'leasemoor://', { preferEphemeralSession: true });
  await whenBack();
}
