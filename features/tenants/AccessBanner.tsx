import { Banner, toast } from '@/components/ui';
import { accessOf, inviteExpiry } from '@/domain/tenants/access';
import { createInviteCode, inviteTenant } from '@/domain/tenants/operations';
import type { Tenant } from '@/domain/tenants/records';
import { useFormat } from '@/hooks/useFormat';
import { useOperation } from '@/hooks/useOperation';
import { now } from '@/lib/services';
import { ACCESS_WORDS } from './accessWords';
import { InviteCodeSheet } from './InviteCodeSheet';

export function AccessBanner({ tenant }: { tenant: Tenant }) {
  const { id: tenantId, invitation } = tenant;
  const format = useFormat();
  const byMail = useOperation(inviteTenant);
  const byHand = useOperation(createInviteCode);
  const access = accessOf(tenant, now());
  const { label, tone, explanation } = ACCESS_WORDS[access];
  const isOpen = invitation && (access === 'delivered' || access === 'by_hand');
  const invitable = access !== 'joined';

  async function sendMail() {
    await byMail.mutateAsync({ tenantId });
    if (isOpen) toast.info('The earlier code no longer works');
  }

  return (
    <>
      <Banner
        tone={tone}
        icon={access === 'none' ? 'person-add-outline' : undefined}
        title={label}
        message={
          isOpen ? `${explanation} It works until ${format.day(inviteExpiry(invitation.at))}.` : explanation
        }
        action={
          invitable &&
          tenant.email !== '' && {
            label: access === 'delivered' ? 'Send again' : 'Invite by e-mail',
            needsConnection: true,
            onPress: sendMail,
          }
        }
        secondaryAction={
          invitable && {
            label: 'Get a code',
            needsConnection: true,
            onPress: () => byHand.mutateAsync({ tenantId }),
          }
        }
      />
      {byHand.data && <InviteCodeSheet name={tenant.name} code={byHand.data.code} onClose={byHand.reset} />}
    </>
  );
}
