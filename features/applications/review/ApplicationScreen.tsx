import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { Button, ButtonRow, QueryScreen, Screen } from '@/components/ui';
import { applications, type Application } from '@/domain/applications/records';
import { useRecord } from '@/hooks/useRecords';
import { Answers } from './Answers';
import { DecisionSheet } from './DecisionSheet';
import { Records } from './Records';
import { Screening } from './Screening';
import { Standing } from './Standing';

function Review({ application }: { application: Application }) {
  const { applicantName, offer, linkId, form, decision } = application;
  const [deciding, setDeciding] = useState<'approved' | 'declined' | null>(null);
  const footer = form && !decision && (
    <ButtonRow>
      <Button variant="secondary" label="Decline" onPress={() => setDeciding('declined')} />
      <Button label="Approve" onPress={() => setDeciding('approved')} />
    </ButtonRow>
  );
  return (
    <Screen
      title={applicantName}
      subtitle={offer.title}
      back={`/applications/links/${linkId}`}
      width="form"
      footer={footer}
    >
      <Standing application={application} />
      {form && (
        <>
          <Screening application={application} />
          <Answers application={application} form={form} />
          <Records application={application} />
        </>
      )}
      {deciding && (
        <DecisionSheet application={application} initial={deciding} onClose={() => setDeciding(null)} />
      )}
    </Screen>
  );
}

export function ApplicationScreen() {
  const query = useRecord(applications, useLocalSearchParams<{ id: string }>().id, { live: true });
  return (
    <QueryScreen title="Application" back="/applications" width="form" query={query}>
      {(application) => <Review application={application} />}
    </QueryScreen>
  );
}
