import { inviteesFrom } from '@/domain/signing/invitees';
import { EditableLease } from '../../leases/EditableLease';
import { SendForm } from './SendForm';

export const SendScreen = () => (
  <EditableLease title="Send for signature">
    {({ lease, version }) => (
      <SendForm key={JSON.stringify(inviteesFrom(version.parties))} lease={lease} version={version} />
    )}
  </EditableLease>
);
