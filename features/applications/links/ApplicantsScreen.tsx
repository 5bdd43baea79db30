import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import {
  Banner,
  confirm,
  Grid,
  LoadMore,
  QueryBoundary,
  QueryScreen,
  Screen,
  Section,
} from '@/components/ui';
import { incomeNote } from '@/domain/applications/localRules';
import { closeApplications, shareApplicationLink } from '@/domain/applications/operations';
import { applicationsOfLink } from '@/domain/applications/queries';
import { applicationLinks, type ApplicationLink } from '@/domain/applications/records';
import { useFormat } from '@/hooks/useFormat';
import { useOperation } from '@/hooks/useOperation';
import { usePaged, useRecord } from '@/hooks/useRecords';
import { ApplicantCard } from './ApplicantCard';
import { InviteSheet } from './InviteSheet';
import { ShareSheet } from './ShareSheet';

const CLOSING = {
  title: 'Close this link?',
  message: 'Nobody will be able to start or submit an application. Those already submitted stay here.',
  confirmLabel: 'Close link',
  destructive: true,
};
const NOBODY = {
  icon: 'person-add-outline',
  title: 'No applicants yet',
  hint: 'They appear here as soon as they start.',
  compact: true,
} as const;

function Applicants({ link: { id: linkId, managerId, offer, open } }: { link: ApplicationLink }) {
  const format = useFormat();
  const query = usePaged(applicationsOfLink({ managerId, linkId }));
  const sharing = useOperation(shareApplicationLink);
  const closing = useOperation(closeApplications);
  const [inviting, setInviting] = useState(false);
  const note = incomeNote(offer);

  async function close() {
    if (await confirm(CLOSING)) await closing.mutateAsync({ linkId });
  }

  return (
    <Screen
      title={offer.title}
      subtitle={`${format.money(offer.rent, offer.currency)} a month`}
      back="/applications"
      menu={[
        open && { label: 'Close link', icon: 'lock-closed-outline', needsConnection: true, onPress: close },
      ]}
      onRefresh={query.refetch}
    >
      {open ? (
        <Banner
          tone="gold"
          icon="link-outline"
          title="Taking applications"
          action={{
            label: 'Share link',
            needsConnection: true,
            onPress: () => sharing.mutateAsync({ linkId }),
          }}
          secondaryAction={{ label: 'Invite by e-mail', onPress: () => setInviting(true) }}
        />
      ) : (
        <Banner tone="neutral" icon="lock-closed-outline" title="This link is closed" />
      )}
      {note ? <Banner message={note} /> : null}
      <Section title="Applicants" hint="In the order they came. Hold each to the same criteria.">
        <QueryBoundary query={query} empty={NOBODY}>
          {(applications) => (
            <Grid columns={Math.min(applications.length, 2)} wideColumns={4}>
              {applications.map((application) => (
                <ApplicantCard key={application.id} application={application} />
              ))}
            </Grid>
          )}
        </QueryBoundary>
        <LoadMore query={query} />
      </Section>
      {sharing.data && <ShareSheet url={sharing.data.url} onClose={sharing.reset} />}
      {inviting && <InviteSheet linkId={linkId} onClose={() => setInviting(false)} />}
    </Screen>
  );
}

export function ApplicantsScreen() {
  const query = useRecord(applicationLinks, useLocalSearchParams<{ id: string }>().id);
  return (
    <QueryScreen title="Applicants" back="/applications" query={query}>
      {(link) => <Applicants link={link} />}
    </QueryScreen>
  );
}
