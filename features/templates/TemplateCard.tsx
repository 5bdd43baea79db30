import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { ActionMenu, Button, Card, confirm, IconBadge, Row, Stack, Text } from '@/components/ui';
import { ASSET_WORDS } from '@/domain/assets/words';
import { placeOf } from '@/domain/places/place';
import { templates, type Template } from '@/domain/templates/records';
import { plural } from '@/domain/values/text';
import { deleteOwn, updateOwn } from '@/lib/records';
import { ASSET_ICONS } from '../properties/assetIcons';
import { TemplateNameSheet } from './TemplateNameSheet';

export function TemplateCard({
  template: { id, name, assetType, answers, edits, termMonths },
}: {
  template: Template;
}) {
  const [renaming, setRenaming] = useState(false);
  const rename = useMutation({ mutationFn: (next: string) => updateOwn(templates, id, { name: next }) });
  const removal = useMutation({ mutationFn: () => deleteOwn(templates, id) });
  const editCount = edits.changed.length + edits.removed.length;
  const facts = [
    ASSET_WORDS[assetType].name,
    placeOf(answers.jurisdiction).name,
    termMonths && plural(termMonths, 'month'),
    editCount && plural(editCount, 'edited section'),
  ];

  async function remove() {
    const message = 'Leases that were made from it stay as they are.';
    if (await confirm({ title: `Delete “${name}”?`, message, confirmLabel: 'Delete', destructive: true }))
      await removal.mutateAsync();
  }

  return (
    <Card grow label={name}>
      <Row gap="md" align="start" grow>
        <IconBadge icon={ASSET_ICONS[assetType]} tone="gold" />
        <Stack gap="none" grow>
          <Text variant="subheading">{name}</Text>
          <Text variant="small" tone="secondary">
            {facts.filter(Boolean).join(' · ')}
          </Text>
        </Stack>
        <ActionMenu
          label={`Actions for ${name}`}
          items={[
            { label: 'Rename', icon: 'create-outline', onPress: () => setRenaming(true) },
            {
              label: 'Delete template',
              icon: 'trash-outline',
              destructive: true,
              needsConnection: true,
              onPress: remove,
            },
          ]}
        />
      </Row>
      <Button variant="secondary" label="Start lease from template" href={`/leases/new?templateId=${id}`} />
      {renaming && (
        <TemplateNameSheet
          title="Rename template"
          name={name}
          onSave={rename.mutateAsync}
          onClose={() => setRenaming(false)}
        />
      )}
    </Card>
  );
}
