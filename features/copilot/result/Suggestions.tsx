import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import {
  Button,
  ButtonRow,
  Card,
  Grid,
  Heading,
  Icon,
  Row,
  Section,
  Stack,
  Text,
  toast,
} from '@/components/ui';
import { saveReviewToLease } from '@/domain/copilot/operations';
import type { Review } from '@/domain/copilot/records';
import { parseDocument } from '@/domain/document/parseDocument';
import { AppError } from '@/domain/errors/AppError';
import { editLease } from '@/domain/leases/operations';
import { leases, leaseVersions, type Lease } from '@/domain/leases/records';
import { isEditable } from '@/domain/leases/status';
import { useSerif } from '@/hooks/useDocumentFonts';
import { useRecord } from '@/hooks/useRecords';
import { call } from '@/lib/call';
import { readRecord } from '@/lib/records';
import { copyText } from '@/lib/shareText';
import { LeaseSheet } from './LeaseSheet';

type Clause = Review['clauses'][number];

async function addToDraft(review: Review, leaseId: string, { title, text }: Clause) {
  const lease = await readRecord(leases, leaseId);
  if (!lease?.latestVersionId) throw new AppError('not_found');
  if (!review.leaseId) await call(saveReviewToLease, { reviewId: review.id, leaseId });
  await call(editLease, { versionId: lease.latestVersionId, edit: { kind: 'add', title, text } });
  toast.success(`Added to ${lease.title}`);
}

async function copy({ title, text }: Clause) {
  await copyText(`${title}\n${text}`);
  toast.success('Copied');
}

export function Suggestions({ review, lease }: { review: Review; lease: Lease | null | undefined }) {
  const serif = useSerif();
  const [chosenId, setChosenId] = useState<string>();
  const [pendingClause, setPendingClause] = useState<Clause | null>(null);
  const draft = useRecord(leases, chosenId ?? (lease && isEditable(lease) ? lease.id : null)).data;
  const latest = useRecord(leaseVersions, review.clauses.length > 0 ? draft?.latestVersionId : null);
  const sections = latest.data ? parseDocument(latest.data.body).sections : [];
  const adding = useMutation({
    mutationFn: ({ leaseId, clause }: { leaseId: string; clause: Clause }) =>
      addToDraft(review, leaseId, clause),
    onSuccess: (_, { leaseId }) => setChosenId(leaseId),
  });
  if (review.suggestions.length === 0) return null;

  return (
    <Section title="Suggestions">
      {review.risks.length > 0 && (
        <Card>
          {review.risks.map(({ advice, byAi }, index) => (
            <Row key={index} align="start" gap="md">
              <Icon name={byAi ? 'sparkles-outline' : 'bulb-outline'} size={20} tone="gold" />
              <Text grow>{byAi ? `From AI: ${advice}` : advice}</Text>
            </Row>
          ))}
        </Card>
      )}
      {review.clauses.length > 0 && (
        <Text variant="small" tone="secondary">
          Wording for the missing clauses, from our clause library:
        </Text>
      )}
      <Grid>
        {review.clauses.map((clause) => {
          const added = sections.some(({ text }) => text === clause.text);
          return (
            <Card key={clause.topic} grow label={`Suggested wording: ${clause.title}`}>
              <Stack gap="sm" style={{ flexGrow: 1 }}>
                <Heading level={3}>{clause.title}</Heading>
                <Text selectable style={serif.regular}>
                  {clause.text}
                </Text>
              </Stack>
              <ButtonRow>
                <Button variant="ghost" icon="copy-outline" label="Copy" onPress={() => copy(clause)} />
                <Button
                  needsConnection
                  variant="secondary"
                  icon={added ? 'checkmark' : 'add'}
                  label={added ? 'Added' : 'Add to draft'}
                  disabled={added || adding.isPending || latest.isLoading}
                  onPress={() =>
                    draft ? adding.mutateAsync({ leaseId: draft.id, clause }) : setPendingClause(clause)
                  }
                />
              </ButtonRow>
            </Card>
          );
        })}
      </Grid>
      {pendingClause && (
        <LeaseSheet
          title="Add to which draft?"
          status={['draft', 'out_for_signature']}
          onChoose={(leaseId) => adding.mutateAsync({ leaseId, clause: pendingClause })}
          onClose={() => setPendingClause(null)}
        />
      )}
    </Section>
  );
}
