import { AppError } from '@/domain/errors/AppError';
import { beforeSending } from '@/domain/leases/beforeSending';
import { draftings, type LeaseVersion } from '@/domain/leases/records';
import type { Reader } from '../core/reader';

export async function requireReadyToSend(reader: Reader, version: LeaseVersion) {
  const drafting = await reader.get(draftings, version.id);
  const item = drafting && beforeSending({ ...version, drafting }).open[0];
  if (item) throw new AppError('checklist_open', { item });
}
