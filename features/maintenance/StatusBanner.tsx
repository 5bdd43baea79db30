import { randomUUID } from 'expo-crypto';
import { Banner, confirm, type Action } from '@/components/ui';
import { leases } from '@/domain/leases/records';
import { updateMaintenance } from '@/domain/maintenance/operations';
import { STATUS_LABELS } from '@/domain/maintenance/progress';
import type { MaintenanceRequest, MaintenanceStatus } from '@/domain/maintenance/records';
import { useOperation } from '@/hooks/useOperation';
import { useRecord } from '@/hooks/useRecords';
import { STATUS_LOOKS } from './looks';

type Steps = Record<MaintenanceStatus, { message: string; action?: Action; secondaryAction?: Action }>;

/** Where a request stands, and what the person looking at it can do next. */
export function StatusBanner({ request, manages }: { request: MaintenanceRequest; manages: boolean }) {
  const update = useOperation(updateMaintenance);
  const { data: lease } = useRecord(leases, manages ? request.leaseId : null);

  const moveTo = (status: MaintenanceStatus) =>
    update.mutateAsync({ requestId: randomUUID(), maintenanceId: request.id, status, note: '' });
  const move = (label: string, status: MaintenanceStatus): Action => ({
    label,
    needsConnection: true,
    onPress: () => moveTo(status),
  });

  async function withdraw() {
    if (await confirm({ title: 'Withdraw this request?', confirmLabel: 'Withdraw' })) await moveTo('closed');
  }

  const expense: Action = {
    label: 'Record expense',
    href: { pathname: '/expenses/new', params: { propertyId: lease?.propertyId, note: request.title } },
  };

  const managerSteps: Steps = {
    open: { message: 'Let the tenant know that you are on it.', action: move('Start work', 'in_progress') },
    in_progress: {
      message: 'Mark it resolved once the work is done.',
      action: move('Mark resolved', 'resolved'),
    },
    resolved: {
      message: 'The tenant can confirm it, or reopen it.',
      action: expense,
      secondaryAction: move('Close', 'closed'),
    },
    closed: { message: 'There is nothing more to do.', secondaryAction: expense },
  };
  const tenantSteps: Steps = {
    open: {
      message: 'Your manager has this request.',
      secondaryAction: { label: 'Withdraw', needsConnection: true, onPress: withdraw },
    },
    in_progress: { message: 'Your manager is working on it.' },
    resolved: {
      message: 'Is it fixed?',
      action: move('Yes, close it', 'closed'),
      secondaryAction: move('Not fixed', 'open'),
    },
    closed: { message: 'If the problem comes back, send a new request.' },
  };

  const { status, urgency } = request;
  const unanswered = status === 'open' && urgency === 'emergency';
  return (
    <Banner
      {...STATUS_LOOKS[status]}
      {...(manages ? managerSteps : tenantSteps)[status]}
      title={STATUS_LABELS[status]}
      {...(unanswered && { title: 'Open emergency', tone: 'danger', icon: 'warning-outline' })}
    />
  );
}
