import type { ReactNode } from 'react';
import { Card, QueryBoundary, Sheet, Skeleton, Text } from '@/components/ui';
import type { Tone } from '@/constants/colors';
import { reviewTexts, type Span } from '@/domain/copilot/records';
import { useSerif } from '@/hooks/useDocumentFonts';
import { useRecord } from '@/hooks/useRecords';
import { useTheme } from '@/hooks/useTheme';

const CONTEXT_CHARACTERS = 220;

interface Props {
  reviewId: string;
  title: string;
  span: Span;
  tone: Tone;
  onClose: () => void;
  children?: ReactNode;
}

/** A PDF breaks every line, and those breaks fall badly on a phone. */
const reflowed = (text: string) => text.replace(/([^.:\n])\n(?=[a-z(“"$])/g, '$1 ');

function Excerpt({ text, span: { start, end }, tone }: { text: string } & Pick<Props, 'span' | 'tone'>) {
  const serif = useSerif();
  const { tones } = useTheme();
  const [from, to] = [Math.max(0, start - CONTEXT_CHARACTERS), end + CONTEXT_CHARACTERS];
  const [before, after] = [text.slice(from, start), text.slice(end, to)];
  return (
    <Card>
      <Text selectable tone="secondary" style={serif.regular}>
        {reflowed(from > 0 ? before.replace(/^\S*\s+/, '… ') : before)}
        <Text testID="highlighted-passage" style={[serif.bold, { backgroundColor: tones[tone].tint }]}>
          {reflowed(text.slice(start, end))}
        </Text>
        {reflowed(to < text.length ? after.replace(/\s+\S*$/, ' …') : after)}
      </Text>
    </Card>
  );
}

export function PassageSheet({ reviewId, title, onClose, children, ...highlight }: Props) {
  const query = useRecord(reviewTexts, reviewId);
  return (
    <Sheet title={title} onClose={onClose}>
      <QueryBoundary query={query} skeleton={<Skeleton rows={2} />}>
        {({ text }) => <Excerpt text={text} {...highlight} />}
      </QueryBoundary>
      {children}
    </Sheet>
  );
}
