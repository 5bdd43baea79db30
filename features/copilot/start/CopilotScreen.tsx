import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { TextInput } from '@/components/forms';
import { Screen, Section, SegmentedControl, Text } from '@/components/ui';
import { reviewableText } from '@/domain/copilot/input';
import type { LeaseText } from '@/domain/copilot/operations';
import { AppError } from '@/domain/errors/AppError';
import { leases, MAX_BODY_CHARACTERS } from '@/domain/leases/records';
import { useRecord } from '@/hooks/useRecords';
import { useDraft } from '@/state/useDraft';
import { AllowanceNote } from '../../plan/AllowanceNote';
import { PastReviews } from '../PastReviews';
import { FileSource } from './FileSource';
import { ReviewActions } from './ReviewActions';
import { useReviewRequest, type Source } from './useReviewRequest';
import { VersionSource } from './VersionSource';

const WAYS = [
  { value: 'paste', label: 'Paste' },
  { value: 'file', label: 'Upload' },
  { value: 'version', label: 'My leases' },
] as const;

const WHEN_EMPTY = {
  paste: 'Paste a lease first.',
  file: 'Choose a file first.',
  version: 'Choose a lease first.',
};

export function CopilotScreen() {
  const { leaseId } = useLocalSearchParams<{ leaseId?: string }>();
  const { draft, saveDraft, clearDraft } = useDraft<string>('copilot');
  const [way, setWay] = useState<keyof typeof WHEN_EMPTY>(leaseId ? 'version' : 'paste');
  const [pasted, setPasted] = useState(draft ?? '');
  const [file, setFile] = useState<LeaseText | null>(null);
  const [choice, setChoice] = useState<{ leaseId?: string; leaseVersionId?: string }>({ leaseId });
  const lease = useRecord(leases, choice.leaseId).data;
  const leaseVersionId = choice.leaseVersionId ?? lease?.latestVersionId;

  function readSource(): Source {
    if (way === 'paste' && pasted)
      return { text: reviewableText(pasted), fileName: '', pagesWithoutText: [] };
    if (way === 'file' && file) return file;
    if (way === 'version' && leaseVersionId) return { leaseVersionId };
    throw new AppError('invalid', { problem: WHEN_EMPTY[way] });
  }

  function paste(text: string) {
    setPasted(text);
    // An oversized paste would push other forms' drafts off the device.
    if (text && text.length <= 2 * MAX_BODY_CHARACTERS) saveDraft(text);
    else clearDraft();
  }

  const request = useReviewRequest(readSource, () => (way === 'paste' ? paste('') : setFile(null)));
  const afresh =
    <Value,>(set: (value: Value) => void) =>
    (value: Value) => {
      request.startOver();
      set(value);
    };

  return (
    <Screen
      title="Lease Copilot"
      back="/more"
      width="form"
      offlineNote="Reviews need a connection."
      footer={<ReviewActions {...request} />}
    >
      <Text tone="secondary">
        A second read of any lease: what it says, what is risky and what is missing.
      </Text>
      <SegmentedControl label="Where the lease is" options={WAYS} value={way} onChange={afresh(setWay)} />
      {way === 'paste' && (
        <TextInput
          label="Lease text"
          placeholder="Paste the whole lease, up to 60,000 characters"
          multiline
          rows={8}
          limit={MAX_BODY_CHARACTERS}
          disabled={request.working}
          value={pasted}
          onChange={afresh(paste)}
        />
      )}
      {way === 'file' && <FileSource file={file} onChange={afresh(setFile)} />}
      {way === 'version' && (
        <VersionSource lease={lease} leaseVersionId={leaseVersionId} onChange={afresh(setChoice)} />
      )}
      <AllowanceNote meter="reviews" />
      <Section title="Past reviews">
        <PastReviews />
      </Section>
      {request.upgradeSheet}
    </Screen>
  );
}
