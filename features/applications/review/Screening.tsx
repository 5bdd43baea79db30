import { useState } from 'react';
import { Banner, Button, QueryBoundary, Section } from '@/components/ui';
import { getScreeningAgency, orderScreening } from '@/domain/applications/operations';
import type { Application } from '@/domain/applications/records';
import { useFormat } from '@/hooks/useFormat';
import { useOperation } from '@/hooks/useOperation';
import { useRead } from '@/hooks/useRecords';
import { call } from '@/lib/call';
import { OrderSheet } from './OrderSheet';
import { ReportCard } from './ReportCard';
import { ReportSheet } from './ReportSheet';
import { useResendLink } from './useResendLink';

const PROGRESS = {
  waiting: { tone: 'info', icon: 'hourglass-outline', title: 'Waiting for the report' },
  delayed: { tone: 'warning', icon: 'time-outline', title: 'The report is delayed' },
  failed: { tone: 'danger', title: 'Screening failed' },
} as const;

function NextStep({ application, onRecord }: { application: Application; onRecord: () => void }) {
  const format = useFormat();
  const { id: applicationId, applicantName, consent, screening } = application;
  const agency = useRead(['screeningAgency'], () => call(getScreeningAgency, {}));
  const askForConsent = useResendLink(application, 'Ask them');
  const retrying = useOperation(orderScreening);
  const [ordering, setOrdering] = useState(false);

  if (!consent) {
    return (
      <Banner
        tone="neutral"
        message={`${applicantName} has not authorized screening.`}
        secondaryAction={askForConsent}
      />
    );
  }
  if (screening && screening.state !== 'complete') {
    const news = screening.note || `Asked for ${format.instant(screening.askedAt)}.`;
    const retry = () => retrying.mutateAsync({ applicationId, certified: true });
    return (
      <Banner
        {...PROGRESS[screening.state]}
        message={`${news} Retrying places no second order.`}
        secondaryAction={{ label: 'Retry', needsConnection: true, onPress: retry }}
      />
    );
  }
  return (
    <QueryBoundary query={agency}>
      {({ name }) => (
        <>
          <Banner
            tone="gold"
            icon="shield-checkmark-outline"
            title="Screening is authorized"
            message="Screening is a Pro feature. You can also decide without it."
            action={name !== null && { label: 'Order screening', onPress: () => setOrdering(true) }}
            secondaryAction={{ label: 'Record a report', onPress: onRecord }}
          />
          {ordering && name && (
            <OrderSheet application={application} agency={name} onClose={() => setOrdering(false)} />
          )}
        </>
      )}
    </QueryBoundary>
  );
}

export function Screening({ application }: { application: Application }) {
  const { result, screening, screeningRef, decision } = application;
  const [recording, setRecording] = useState(false);
  const record = () => setRecording(true);
  if (decision && !result) return null;
  return (
    <Section title="Screening" hint="Only you can see the results.">
      {result ? (
        <ReportCard report={result} reference={screening && screeningRef} />
      ) : (
        <NextStep application={application} onRecord={record} />
      )}
      {result && !screening && !decision && (
        <Button variant="ghost" label="Correct the summary" onPress={record} />
      )}
      {recording && <ReportSheet application={application} onClose={() => setRecording(false)} />}
    </Section>
  );
}
