import { ListCard, ListRow } from '@/components/ui';
import { STEP_TITLES } from '@/domain/drafting/question';
import { useStored } from '@/state/store';
import type { SavedWizard } from './useWizard';

const PREFIX = 'wizard:';

export const unfinishedKey = (...parts: (string | undefined)[]) => PREFIX + parts.join(':');

/** The leases that were begun on this device and not yet drafted. */
export function Unfinished() {
  const entries = useStored((state) => state.drafts.entries).filter(({ key }) => key.startsWith(PREFIX));
  if (entries.length === 0) return null;
  return (
    <ListCard label="Unfinished leases">
      {entries.map(({ key, json }) => {
        const { bookmark, page } = JSON.parse(json) as SavedWizard;
        return (
          <ListRow
            key={key}
            icon="create-outline"
            tone="gold"
            title={`Continue ${bookmark?.title}`}
            subtitle={`You stopped at ${page === 'summary' ? 'the summary' : STEP_TITLES[page]}`}
            href={{ pathname: '/leases/new', params: bookmark?.params }}
          />
        );
      })}
    </ListCard>
  );
}
