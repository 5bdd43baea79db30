import type { IncomingHttpHeaders } from 'node:http';
import type { Check } from '@/domain/applications/localRules';
import type { Agency } from '@/domain/applications/report';
import type { ScreeningUpdate } from '@/domain/applications/screening';

export interface ScreeningOrder {
  orderId: string;
  /** The agency asks the applicant itself for their birth date and id number, which never pass through us. */
  applicant: { name: string; email: string; phone: string };
  /** Who will read the report, and the purpose that they certified. */
  endUser: { name: string; email: string; certification: string };
  checks: Check[];
}

/** A consumer reporting agency. It answers an order later, with a request to `hooks/screening`. */
export interface ScreeningService {
  agency: Agency;
  /** An `orderId` that it has seen places no second order: the first is resumed and its news sent again. */
  order(order: ScreeningOrder): Promise<{ reference: string }>;
  /** Null unless the request is proved to come from the agency. */
  readCallback(rawBody: Buffer, headers: IncomingHttpHeaders): ScreeningUpdate | null;
}
