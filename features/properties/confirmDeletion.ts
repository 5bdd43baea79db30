import { confirm } from '@/components/ui';

export const confirmDeletion = (name: string, message = 'This cannot be undone.') =>
  confirm({ title: `Delete ${name}?`, message, confirmLabel: 'Delete', destructive: true });
