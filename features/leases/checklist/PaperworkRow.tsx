import { useState } from 'react';
import { CheckboxInput } from '@/components/forms';
import { Badge, Button, Row, Stack, Text, toast } from '@/components/ui';
import type { Paperwork } from '@/domain/leases/beforeSending';
import { confirmBeforeSending } from '@/domain/leases/operations';
import type { LeaseVersion } from '@/domain/leases/records';
import { useOnline } from '@/hooks/useOnline';
import { useOperation } from '@/hooks/useOperation';
import { OfficialTextSheet } from './OfficialTextSheet';

const CONFIRMATIONS: Record<Paperwork['kind'], string> = {
  wording: 'Given separately',
  form: 'Given separately',
  task: 'Taken care of',
};

export function PaperworkRow({ version, item }: { version: LeaseVersion; item: Paperwork }) {
  const { id, title, detail, cite, kind, state } = item;
  const [pasting, setPasting] = useState(false);
  const online = useOnline();
  const { mutate, isPending, variables } = useOperation(confirmBeforeSending);
  return (
    <Stack role="group" aria-label={title} gap="xs" padding="lg">
      <Text weight="semibold">{title}</Text>
      <Text variant="small" tone="secondary">
        {detail}
      </Text>
      {cite ? (
        <Text variant="small" tone="gold" selectable>
          {cite}
        </Text>
      ) : null}
      <Row wrap justify="between">
        {state === 'pasted' ? (
          <Badge label="In the lease" tone="success" icon="checkmark" />
        ) : (
          <Stack grow style={{ minWidth: 150 }}>
            <CheckboxInput
              label={CONFIRMATIONS[kind]}
              disabled={!online}
              value={isPending ? variables.confirmed : state === 'confirmed'}
              onChange={(confirmed) =>
                mutate({ versionId: version.id, itemId: id, confirmed }, { onError: toast.error })
              }
            />
          </Stack>
        )}
        {kind === 'wording' && (
          <Button
            compact
            variant="secondary"
            label={state === 'pasted' ? 'Change text' : 'Paste text'}
            onPress={() => setPasting(true)}
          />
        )}
      </Row>
      {pasting && <OfficialTextSheet version={version} item={item} onClose={() => setPasting(false)} />}
    </Stack>
  );
}
