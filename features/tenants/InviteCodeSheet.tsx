import { Button, Card, Sheet, Text, toast } from '@/components/ui';
import { INVITE_DAYS_VALID } from '@/domain/tenants/inviteCode';
import { services } from '@/lib/services';
import { shareText } from '@/lib/shareText';

interface Props {
  name: string;
  code: string;
  onClose: () => void;
}

export function InviteCodeSheet({ name, code, onClose }: Props) {
  async function share() {
    const invitation = `Your Leasemoor invite code is ${code}. Join at ${services().appUrl}/welcome#${code}`;
    if ((await shareText(invitation)) === 'copied') toast.success('Invitation copied');
  }
  return (
    <Sheet
      title="Invite code"
      onClose={onClose}
      footer={<Button icon="share-outline" label="Share invitation" onPress={share} />}
    >
      <Card tone="gold">
        <Text variant="headline" align="center" numeric selectable>
          {code}
        </Text>
      </Card>
      <Text tone="secondary">
        Give this only to {name}: whoever enters it sees the lease. It works once, for {INVITE_DAYS_VALID}{' '}
        days, replaces any earlier code, and is not shown again.
      </Text>
    </Sheet>
  );
}
