import { Banner, FigureStrip } from '@/components/ui';
import { countRecords, filterByStatus, type PreviewRow } from '@/domain/imports/preview';
import { FREE_LIMITS } from '@/domain/plan/catalogue';
import { plural } from '@/domain/values/text';
import { useFormat } from '@/hooks/useFormat';
import { useEntitlement } from '../plan/useEntitlement';

const FREE_LIMIT_TEXT = `The Free plan holds ${FREE_LIMITS.properties} properties.`;

function ProblemBanner({ rows, title }: { rows: PreviewRow[]; title: string }) {
  const problemCount = filterByStatus(rows, 'invalid', 'refused').length;
  if (problemCount === 0) return null;
  return (
    <Banner
      tone="warning"
      title={`${plural(problemCount, 'row')} ${title}`}
      message="Correct your spreadsheet and import it again. Nothing is added twice."
    />
  );
}

/** What the import will add. */
export function PreviewSummary({ rows }: { rows: PreviewRow[] }) {
  const format = useFormat();
  const { entitlement } = useEntitlement();
  const { propertyCount, unitCount, leaseCount } = countRecords(
    filterByStatus(rows, 'ready', 'added', 'present', 'over_limit'),
  );
  return (
    <>
      <FigureStrip
        figures={[
          { label: 'Properties', value: format.number(propertyCount) },
          { label: 'Units', value: format.number(unitCount) },
          { label: 'Leases', value: format.number(leaseCount) },
        ]}
      />
      <ProblemBanner rows={rows} title="will be left out" />
      {entitlement?.plan === 'free' && propertyCount > FREE_LIMITS.properties && (
        <Banner
          tone="gold"
          message={`${FREE_LIMIT_TEXT} We import what fits, and you can upgrade for the rest.`}
        />
      )}
    </>
  );
}

/** What the import added, and what it left out. */
export function ResultSummary({ rows, onUpgrade }: { rows: PreviewRow[]; onUpgrade: () => unknown }) {
  const addedCount = filterByStatus(rows, 'added').length;
  const presentCount = filterByStatus(rows, 'present').length;
  const overLimitCount = filterByStatus(rows, 'over_limit').length;
  return (
    <>
      <Banner
        tone={addedCount > 0 ? 'success' : 'neutral'}
        title={addedCount > 0 ? `${plural(addedCount, 'row')} added` : 'Nothing new was added'}
        message={
          presentCount > 0
            ? `${plural(presentCount, 'row was', 'rows were')} already here, and left unchanged.`
            : undefined
        }
      />
      {overLimitCount > 0 && (
        <Banner
          tone="gold"
          title={`${plural(overLimitCount, 'row needs', 'rows need')} Pro`}
          message={FREE_LIMIT_TEXT}
          action={{ label: 'Upgrade and import the rest', needsConnection: true, onPress: onUpgrade }}
        />
      )}
      <ProblemBanner rows={rows} title="left out" />
    </>
  );
}
