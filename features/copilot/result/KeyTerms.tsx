import { useState } from 'react';
import { Banner, ListCard, ListRow, Section } from '@/components/ui';
import type { KeyTerm, Review } from '@/domain/copilot/records';
import { PassageSheet } from './PassageSheet';

export function KeyTerms({ review: { id, keyTerms } }: { review: Review }) {
  const [open, setOpen] = useState<KeyTerm | null>(null);
  return (
    <Section title="Key terms">
      {keyTerms.length === 0 ? (
        <Banner message="No names, dates or amounts were found. This may be a blank form." />
      ) : (
        <ListCard label="Key terms found">
          {keyTerms.map((term) => (
            <ListRow key={term.label} title={term.label} value={term.value} onPress={() => setOpen(term)} />
          ))}
        </ListCard>
      )}
      {open && (
        <PassageSheet
          reviewId={id}
          title={open.label}
          span={open.span}
          tone="gold"
          onClose={() => setOpen(null)}
        />
      )}
    </Section>
  );
}
