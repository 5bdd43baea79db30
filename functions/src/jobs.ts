import { attemptCountsByExpiry } from '@/domain/data/queries';
import { deleteMatching } from './core/deleteMatching';
import type { Job } from './core/job';
import { accountJob } from './account';
import { applicationsJob } from './applications';
import { copilotJob } from './copilot';
import { importsJob } from './imports';
import { leasesJob } from './leases';
import { maintenanceJob } from './maintenance';
import { messagesJob } from './messages';
import { notificationsJob } from './notifications';
import { paymentsJob } from './payments';
import { planJob } from './plan';
import { privacyJob } from './privacy';
import { propertiesJob } from './properties';
import { rentJob } from './rent';
import { reportsJob } from './reports';
import { signingJob } from './signing';
import { tenancyJob } from './tenancy';
import { tenantsJob } from './tenants';

const housekeepingJob: Job = {
  tasks: [({ store, now }) => deleteMatching(store, attemptCountsByExpiry({}, { below: now }))],
};

/** Tasks run in this order: deletions stop billing first, and rent is posted before autopay collects it. */
const JOBS = [
  privacyJob,
  accountJob,
  propertiesJob,
  tenantsJob,
  leasesJob,
  signingJob,
  rentJob,
  tenancyJob,
  paymentsJob,
  planJob,
  copilotJob,
  maintenanceJob,
  messagesJob,
  notificationsJob,
  applicationsJob,
  reportsJob,
  importsJob,
  housekeepingJob,
];

export const handlers = new Map(
  JOBS.flatMap((job) => job.handlers ?? []).map((handler) => [handler.operation.name, handler]),
);
export const deliveries = JOBS.flatMap((job) => job.deliveries ?? []);
export const tasks = JOBS.flatMap((job) => job.tasks ?? []);
export const webhooks = JOBS.flatMap((job) => job.webhooks ?? []);
export const triggers = JOBS.flatMap((job) => job.triggers ?? []);
