import { useState } from 'react';
import * as v from 'valibot';
import { CheckboxInput, FieldFrame, TextInput } from '@/components/forms';
import { Banner, Button, Card, Row, SegmentedControl, Sheet, Text } from '@/components/ui';
import { messageOf } from '@/domain/errors/AppError';
import { markSchema, type Mark } from '@/domain/signing/mark';
import type { Progress } from '@/domain/signing/signerView';
import { formatDate } from '@/domain/values/dates';
import { useTheme } from '@/hooks/useTheme';
import { MarkView } from '../../document/MarkView';
import { Disclosures } from '../Disclosures';
import { SignaturePad } from './SignaturePad';

const KINDS = [
  { value: 'typed', label: 'Type' },
  { value: 'drawn', label: 'Draw' },
] as const;

interface Props {
  visible: boolean;
  progress: Progress;
  onSign: (mark: Mark) => Promise<unknown>;
  onClose: () => void;
}

/** Consent, then the signature. Closing it to read the lease again keeps both. */
export function SignSheet({ visible, progress, onSign, onClose }: Props) {
  const { colors } = useTheme();
  const [consent, setConsent] = useState<'unchecked' | 'checked' | 'given'>('unchecked');
  const [kind, setKind] = useState<Mark['kind']>('typed');
  const [name, setName] = useState(progress.signer.name);
  const [path, setPath] = useState('');
  const [penDown, setPenDown] = useState(false);
  const [tried, setTried] = useState(false);
  const [failure, setFailure] = useState('');
  const mark = v.safeParse(markSchema, { kind, name, path });
  const problem = tried ? mark.issues?.[0].message : undefined;

  async function sign() {
    setTried(true);
    setFailure('');
    if (mark.success) await onSign(mark.output).catch((error) => setFailure(messageOf(error)));
  }

  if (consent !== 'given') {
    const footer = (
      <>
        <CheckboxInput
          label={progress.consent.statement}
          value={consent === 'checked'}
          onChange={(checked) => setConsent(checked ? 'checked' : 'unchecked')}
        />
        <Button label="Continue" disabled={consent === 'unchecked'} onPress={() => setConsent('given')} />
      </>
    );
    return (
      <Sheet visible={visible} title="Before you sign" onClose={onClose} footer={footer}>
        <Disclosures consent={progress.consent} />
      </Sheet>
    );
  }

  const footer = (
    <>
      {failure ? <Banner tone="danger" message={failure} /> : null}
      <Button
        variant="gold"
        label={`Sign ${progress.agreementNoun}`}
        icon="checkmark-outline"
        needsConnection
        onPress={sign}
      />
    </>
  );
  return (
    <Sheet
      visible={visible}
      title="Your signature"
      onClose={onClose}
      scrollEnabled={!penDown}
      footer={footer}
    >
      <SegmentedControl label="How to sign" options={KINDS} value={kind} onChange={setKind} />
      {kind === 'typed' ? (
        <>
          <TextInput kind="name" label="Full name" value={name} onChange={setName} error={problem} />
          {mark.success && (
            <Card tone="gold" label="How your signature will look">
              <MarkView mark={mark.output} color={colors.primary} />
            </Card>
          )}
        </>
      ) : (
        <FieldFrame label="Sign with a finger or a mouse" error={problem}>
          <SignaturePad
            path={path}
            onDraw={(step) => setPath((drawn) => drawn + step)}
            onPenDown={setPenDown}
          />
        </FieldFrame>
      )}
      <Row justify="between">
        <Text tone="secondary">
          Date: <Text weight="semibold">{formatDate(progress.today, progress.locale)}</Text>
        </Text>
        {kind === 'drawn' && <Button compact variant="ghost" label="Clear" onPress={() => setPath('')} />}
      </Row>
    </Sheet>
  );
}
