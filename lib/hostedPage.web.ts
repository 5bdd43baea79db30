import type { ReturnTo } from '@/domain/payments/operations';

export const returnTo: ReturnTo = 'web';

/** The service sends the user back by address. `whenBack` covers the browser's Back, which revives this page. */
export async function visitHostedPage(url: string, whenBack: () => unknown) {
  const revived = new Promise((resolve) => window.addEventListener('pageshow', resolve, { once: true }));
  window.location.assign(url);
  await revived;
  await whenBack();
}
