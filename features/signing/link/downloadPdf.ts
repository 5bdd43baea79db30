import type { Action } from '@/components/ui';
import { getPdfByLink } from '@/domain/signing/operations';
import { call } from '@/lib/call';
import { saveFile } from '@/lib/files';

declare global {
  interface Window {
    /** Present while the page is inside the app's web view. */
    ReactNativeWebView?: { postMessage(message: string): void };
  }
}

export const downloadPdf = (token: string, label: string): Action => ({
  label,
  icon: 'download-outline',
  needsConnection: true,
  async onPress() {
    const file = await call(getPdfByLink, { token });
    if (window.ReactNativeWebView) window.ReactNativeWebView.postMessage(JSON.stringify(file));
    else await saveFile(file);
  },
});
