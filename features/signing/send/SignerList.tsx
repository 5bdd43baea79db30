import { useState } from 'react';
import { ActionMenu, Avatar, Banner, ListCard, ListRow, Section, type MenuItem } from '@/components/ui';
import type { SignatureBlock } from '@/domain/document/document';
import { signsFor } from '@/domain/signing/parties';
import type { Invitee } from '@/domain/signing/records';
import { roleLabel } from '@/domain/signing/signatureLines';
import { listOf } from '@/domain/values/text';
import { useUser } from '@/hooks/useUser';
import { SignerSheet } from './SignerSheet';

interface Props {
  invitees: Invitee[];
  blocks: readonly SignatureBlock[];
  onChange: (invitees: Invitee[]) => void;
}

export function SignerList({ invitees, blocks, onChange }: Props) {
  const user = useUser();
  const [editing, setEditing] = useState<number | null>(null);
  const leftOut = blocks.filter((block) => !invitees.some((invitee) => signsFor(invitee, block)));
  const without = (position: number) => invitees.filter((_, at) => at !== position);

  function put(invitee: Invitee, from: number, to = from) {
    const others = without(from);
    onChange([...others.slice(0, to), invitee, ...others.slice(to)]);
  }

  const menuOf = (invitee: Invitee, at: number): (MenuItem | false)[] => [
    { label: 'Edit', icon: 'pencil-outline', onPress: () => setEditing(at) },
    at > 0 && { label: 'Sign earlier', icon: 'arrow-up-outline', onPress: () => put(invitee, at, at - 1) },
    at < invitees.length - 1 && {
      label: 'Sign later',
      icon: 'arrow-down-outline',
      onPress: () => put(invitee, at, at + 1),
    },
    { label: 'Remove', icon: 'trash-outline', destructive: true, onPress: () => onChange(without(at)) },
  ];
  const describeCapacity = ({ name, party, role }: Invitee) =>
    party && party !== name ? `For ${party}` : roleLabel(blocks, role);
  const describeContact = ({ email }: Invitee) =>
    email === user.email ? 'You, in the app' : email || 'No address yet';

  return (
    <Section
      title="Signers"
      hint="Each gets a private link when it is their turn."
      action={{ label: 'Add signer', icon: 'add-outline', onPress: () => setEditing(invitees.length) }}
    >
      <ListCard>
        {invitees.map((invitee, at) => (
          <ListRow
            key={at}
            leading={<Avatar name={invitee.name} />}
            title={`${at + 1}. ${invitee.name}`}
            subtitle={`${describeCapacity(invitee)} · ${describeContact(invitee)}`}
            onPress={() => setEditing(at)}
            action={<ActionMenu label={`Actions for ${invitee.name}`} items={menuOf(invitee, at)} />}
          />
        ))}
      </ListCard>
      {leftOut.length > 0 && (
        <Banner
          tone="warning"
          message={`The lease names ${listOf(leftOut.map(({ name }) => name))}, who will not be asked to sign.`}
        />
      )}
      {editing !== null && (
        <SignerSheet
          invitee={invitees[editing]}
          blocks={blocks}
          onSave={(invitee) => put(invitee, editing)}
          onClose={() => setEditing(null)}
        />
      )}
    </Section>
  );
}
