import { useState } from 'react';
import { Badge, Button, Card, Divider, ListRow, Row, Section, Text } from '@/components/ui';
import { ASSET_WORDS } from '@/domain/assets/words';
import type { Review } from '@/domain/copilot/records';
import { placeOf } from '@/domain/places/place';
import { CorrectionSheet } from './CorrectionSheet';

function limitsNote({ limitsChecked, place }: Review) {
  if (limitsChecked) return 'The figures we found were checked against local limits.';
  return place ? 'Limits not checked for this place.' : 'Choose a place to check local limits.';
}

export function Summary({ review }: { review: Review }) {
  const [correcting, setCorrecting] = useState(false);
  const { aiSummary, summary, assetType, place } = review;
  return (
    <Section title="Summary">
      <Card>
        <Row>
          {aiSummary ? (
            <Badge label="Summary by AI" tone="gold" icon="sparkles-outline" />
          ) : (
            <Badge label="Built-in review, no AI" />
          )}
        </Row>
        <Text selectable>{aiSummary || summary}</Text>
        <Divider />
        <ListRow
          title={`${ASSET_WORDS[assetType].name} · ${place ? placeOf(place).name : 'Place not found'}`}
          subtitle={limitsNote(review)}
          action={
            <Button
              compact
              needsConnection
              variant="secondary"
              label="Change"
              aria-label="Change the kind of asset or the place"
              onPress={() => setCorrecting(true)}
            />
          }
        />
      </Card>
      {correcting && <CorrectionSheet review={review} onClose={() => setCorrecting(false)} />}
    </Section>
  );
}
