import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { Banner, confirm, goBack, Grid, QueryScreen, Screen, Text, toast } from '@/components/ui';
import { deleteReview, saveReviewToLease } from '@/domain/copilot/operations';
import { reviews, type Review } from '@/domain/copilot/records';
import { leases } from '@/domain/leases/records';
import { plural } from '@/domain/values/text';
import { useOperation } from '@/hooks/useOperation';
import { useRecord } from '@/hooks/useRecords';
import { verdictOf } from '../severity';
import { UnreadPages } from '../UnreadPages';
import { KeyTerms } from './KeyTerms';
import { LeaseSheet } from './LeaseSheet';
import { MissingClauses } from './MissingClauses';
import { Risks } from './Risks';
import { Suggestions } from './Suggestions';
import { Summary } from './Summary';

function Result({ review }: { review: Review }) {
  const [choosingLease, setChoosingLease] = useState(false);
  const lease = useRecord(leases, review.leaseId).data;
  const saving = useOperation(saveReviewToLease);
  const deleting = useOperation(deleteReview);
  const { label: verdict, ...look } = verdictOf(review);

  async function saveTo(leaseId: string) {
    await saving.mutateAsync({ reviewId: review.id, leaseId });
    toast.success('Saved to the lease');
  }

  async function remove() {
    const question = {
      title: 'Delete this review?',
      message: 'The copy of the text that it was made from goes too.',
    };
    if (!(await confirm({ ...question, confirmLabel: 'Delete', destructive: true }))) return;
    await deleting.mutateAsync({ reviewId: review.id });
    goBack('/copilot');
  }

  const save = {
    icon: 'bookmark-outline',
    needsConnection: true,
    onPress: () => setChoosingLease(true),
  } as const;
  return (
    <Screen
      title="Lease review"
      subtitle={review.title}
      back="/copilot"
      menu={[
        lease && { ...save, label: 'Move to another lease' },
        { label: 'Delete', icon: 'trash-outline', destructive: true, needsConnection: true, onPress: remove },
      ]}
    >
      <Banner
        {...look}
        title={verdict}
        message={`${plural(review.risks.length, 'risk')} and ${plural(review.missing.length, 'missing clause')} in all.`}
        secondaryAction={
          lease
            ? { label: 'Open the lease', icon: 'document-text-outline', href: `/leases/${lease.id}` }
            : { ...save, label: 'Save to a lease' }
        }
      >
        <Text variant="small">
          This review is a starting point, not legal advice. Check local rules or consult an attorney before
          signing.
        </Text>
      </Banner>
      <UnreadPages pages={review.pagesWithoutText} />
      <Grid gap="lg">
        <Summary review={review} />
        <KeyTerms review={review} />
      </Grid>
      <Risks review={review} />
      <MissingClauses review={review} />
      <Suggestions review={review} lease={lease} />
      {choosingLease && (
        <LeaseSheet title="Save to a lease" onChoose={saveTo} onClose={() => setChoosingLease(false)} />
      )}
    </Screen>
  );
}

export function ReviewScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <QueryScreen title="Lease review" back="/copilot" query={useRecord(reviews, id)}>
      {(review) => <Result review={review} />}
    </QueryScreen>
  );
}
