import { useMemo } from 'react';
import { Badge, Card, EmptyState, Heading, Row, Text } from '@/components/ui';
import { parseDocument } from '@/domain/document/parseDocument';
import { buildRedline, type Run } from '@/domain/leases/redline';
import { capitalized, plural } from '@/domain/values/text';
import { useSerif } from '@/hooks/useDocumentFonts';
import { useTheme } from '@/hooks/useTheme';

const TONES = { added: 'success', removed: 'danger', changed: 'gold' } as const;
const PROSE = { fontSize: 16, lineHeight: 25 };

/** Changes are underlined or struck as well as colored, so that they don't rest on color alone. */
function Marked({ text, change }: Run) {
  const { tones } = useTheme();
  const { regular } = useSerif();
  if (change === 'same') return text;
  const mark = {
    backgroundColor: tones[TONES[change]].tint,
    textDecorationLine: change === 'added' ? 'underline' : 'line-through',
  } as const;
  const markedText = text.trimStart();
  const leadingSpace = text.slice(0, text.length - markedText.length);
  return (
    <>
      {leadingSpace}
      <Text tone={TONES[change]} style={[PROSE, regular, mark]}>
        {markedText}
      </Text>
    </>
  );
}

export function Redline({ from, to }: { from: string; to: string }) {
  const { regular } = useSerif();
  const parts = useMemo(() => buildRedline(parseDocument(from), parseDocument(to)), [from, to]);
  if (parts.length === 0)
    return (
      <EmptyState
        icon="git-compare-outline"
        title="No differences"
        hint="These two versions read the same."
      />
    );
  return (
    <>
      <Text variant="small" tone="secondary">
        {plural(parts.length, 'part differs', 'parts differ')}. New words are underlined, and old ones struck
        out.
      </Text>
      {parts.map(({ id, heading, change, runs }) => (
        <Card key={id} label={heading}>
          <Row align="start">
            <Heading grow>{heading}</Heading>
            <Badge label={capitalized(change)} tone={TONES[change]} />
          </Row>
          <Text selectable style={[PROSE, regular]}>
            {runs.map((run, index) => (
              <Marked key={index} change={run.change} text={run.text.replaceAll('\n', '\n\n')} />
            ))}
          </Text>
        </Card>
      ))}
    </>
  );
}
