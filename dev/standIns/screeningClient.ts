import { createHmac } from 'node:crypto';
import type { ScreeningUpdate } from '@/domain/applications/screening';
import type { ScreeningService } from '@/functions/src/services/screening';
import type { Stack } from '../stack/stack';
import { askDesk } from '../world/deskClient';

export const AGENCY = {
  name: 'Harborline Tenant Reports',
  address: 'PO Box 100, Springfield, IL 62701',
  phone: '1-800-555-0142',
};

export const SIGNATURE_HEADER = 'x-screening-signature';
export const signatureOf = (body: string | Buffer) =>
  createHmac('sha256', 'local-screening-secret').update(body).digest('hex');

export const deskScreening = (stack: Stack): ScreeningService => ({
  agency: AGENCY,
  order: (order) => askDesk(stack, '/screening/orders', order),
  readCallback: (rawBody, headers) =>
    headers[SIGNATURE_HEADER] === signatureOf(rawBody)
      ? (JSON.parse(rawBody.toString()) as ScreeningUpdate)
      : null,
});
