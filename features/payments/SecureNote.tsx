import { Icon, Row, Text } from '@/components/ui';

export function SecureNote({ ownerName }: { ownerName: string }) {
  return (
    <Row align="start">
      <Icon name="lock-closed-outline" size={18} />
      <Text variant="small" tone="secondary" grow>
        {`You enter your details on Stripe’s secure page. Leasemoor never sees them and adds no fee, and the money goes straight to ${ownerName}’s account.`}
      </Text>
    </Row>
  );
}
