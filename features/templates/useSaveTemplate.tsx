import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { Text, toast, type MenuItem } from '@/components/ui';
import { ASSET_WORDS } from '@/domain/assets/words';
import type { Drafted } from '@/domain/leases/compose';
import { placeOf } from '@/domain/places/place';
import { templates } from '@/domain/templates/records';
import { templateFrom } from '@/domain/templates/templateFrom';
import { useRequestId } from '@/hooks/useRequestId';
import { useUser } from '@/hooks/useUser';
import { createOwn } from '@/lib/records';
import { now } from '@/lib/services';
import type { LeaseText } from '../leases/useLeaseText';
import { TemplateNameSheet } from './TemplateNameSheet';

function SaveTemplateSheet({ onClose, ...drafted }: Drafted & { onClose: () => void }) {
  const ownerId = useUser().id;
  const { requestId: id } = useRequestId();
  const { assetType, jurisdiction } = drafted.drafting.answers;
  const { mutateAsync } = useMutation({
    mutationFn: (name: string) =>
      createOwn(templates, { id, ownerId, name, createdAt: now(), ...templateFrom(drafted) }),
    onSuccess: () => toast.success('Template saved'),
  });
  return (
    <TemplateNameSheet
      title="Save as template"
      name={`${placeOf(jurisdiction).name} ${ASSET_WORDS[assetType].asset}`}
      onSave={mutateAsync}
      onClose={onClose}
    >
      <Text tone="secondary">
        It keeps your answers and the wording you edited. Names, addresses, dates and signatures are left out.
      </Text>
    </TemplateNameSheet>
  );
}

/** The menu item that saves a version as a template, and the sheet that it opens. */
export function useSaveTemplate(text: LeaseText | null | undefined) {
  const [open, setOpen] = useState(false);
  if (!text?.drafting) return {};
  const saveTemplate: MenuItem = {
    label: 'Save as template',
    icon: 'copy-outline',
    onPress: () => setOpen(true),
  };
  return {
    saveTemplate,
    templateSheet: open && (
      <SaveTemplateSheet body={text.version.body} drafting={text.drafting} onClose={() => setOpen(false)} />
    ),
  };
}
