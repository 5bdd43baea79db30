import * as logger from 'firebase-functions/logger';
import { AppError } from '@/domain/errors/AppError';

/** The HTTP status that tells a webhook's sender how receiving it went. */
export async function webhookStatus(receive: () => Promise<void>) {
  try {
    await receive();
    return 200;
  } catch (error) {
    if (error instanceof AppError) return 400;
    logger.error('A webhook failed', error);
    return 500;
  }
}
