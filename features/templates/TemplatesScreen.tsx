import { ListScreen } from '@/components/ui/ListScreen';
import { templatesOf } from '@/domain/templates/queries';
import { usePaged } from '@/hooks/useRecords';
import { useUser } from '@/hooks/useUser';
import { TemplateCard } from './TemplateCard';

export function TemplatesScreen() {
  return (
    <ListScreen
      title="Templates"
      back="/leases"
      query={usePaged(templatesOf({ ownerId: useUser().id }))}
      wideColumns={2}
      renderRow={(template) => <TemplateCard template={template} />}
      empty={{
        icon: 'copy-outline',
        title: 'No templates yet',
        hint: 'Open a lease and choose “Save as template” to reuse its answers and wording.',
        action: { label: 'Go to leases', href: '/leases' },
      }}
    />
  );
}
