import { AppError } from '../errors/AppError';
import type { Lease } from '../leases/records';
import type { Instant } from '../values/dates';
import type { MaintenanceChange } from './operations';
import {
  maintenanceStatusSchema,
  URGENCIES,
  type MaintenanceRequest,
  type MaintenanceStatus,
  type MaintenanceUpdate,
  type Problem,
  type Urgency,
} from './records';

const MOST_UPDATES = 100;

export const STATUS_LABELS: Record<MaintenanceStatus, string> = {
  open: 'Open',
  in_progress: 'In progress',
  resolved: 'Resolved',
  closed: 'Closed',
};

export const isUnresolved = (status: MaintenanceStatus) => status === 'open' || status === 'in_progress';

/** Urgency stops counting once the work is done, so last year's emergency does not head the list. */
const computeRank = (status: MaintenanceStatus, urgency: Urgency, since: Instant) =>
  `${isUnresolved(status) ? URGENCIES.indexOf(urgency) + 1 : 0} ${since}`;

export const newRequest = (
  problem: Problem,
  lease: Pick<Lease, 'id' | 'managerId' | 'title'>,
  { id, requesterId, now }: { id: string; requesterId: string; now: Instant },
): MaintenanceRequest => ({
  id,
  managerId: lease.managerId,
  leaseId: lease.id,
  requesterId,
  leaseTitle: lease.title,
  ...problem,
  status: 'open',
  contractor: { name: '', phone: '' },
  updates: [],
  rank: computeRank('open', problem.urgency, now),
  createdAt: now,
});

/** A tenant may withdraw a request, confirm a repair, or say that it did not hold. */
const TENANT_MOVES: Record<MaintenanceStatus, MaintenanceStatus[]> = {
  open: ['closed'],
  in_progress: [],
  resolved: ['closed', 'open'],
  closed: [],
};

const movesFor = (by: MaintenanceUpdate['by'], from: MaintenanceStatus): readonly MaintenanceStatus[] =>
  by === 'manager' ? maintenanceStatusSchema.options : TENANT_MOVES[from];

/** The request after a change, with the line its timeline gains. Null when the change adds nothing. */
export function applyChange(
  request: MaintenanceRequest,
  { status = request.status, contractor = request.contractor, note }: MaintenanceChange,
  stamp: Pick<MaintenanceUpdate, 'id' | 'by' | 'at'>,
) {
  if (request.updates.some(({ id }) => id === stamp.id)) return null;
  const moved = status !== request.status;
  const reassigned =
    contractor.name !== request.contractor.name || contractor.phone !== request.contractor.phone;
  if (!moved && !reassigned && !note) return null;

  if (reassigned && stamp.by !== 'manager') throw new AppError('forbidden');
  if (moved && !movesFor(stamp.by, request.status).includes(status))
    throw new AppError('maintenance_moved_on');
  // However long its history, a request can still be closed.
  if (request.updates.length >= MOST_UPDATES && !(moved && status === 'closed')) {
    throw new AppError('maintenance_history_full');
  }

  const update: MaintenanceUpdate = {
    ...stamp,
    status: moved ? status : null,
    assignedTo: reassigned ? contractor.name || contractor.phone : null,
    note,
  };
  const rank = computeRank(status, request.urgency, isUnresolved(status) ? request.createdAt : stamp.at);
  return { update, changes: { status, contractor, rank, updates: [...request.updates, update] } };
}

/** One line for the timeline and for notifications. */
export function headlineOf({ status, assignedTo, by }: MaintenanceUpdate) {
  if (status) return status === 'open' ? 'Reopened' : STATUS_LABELS[status];
  if (assignedTo === null) return `Note from the ${by}`;
  return assignedTo ? 'Contractor assigned' : 'Contractor removed';
}

export const detailOf = ({ assignedTo, note }: MaintenanceUpdate) =>
  [assignedTo && `Contractor: ${assignedTo}`, note].filter(Boolean).join('\n');
