import { useState } from 'react';
import { Badge, Banner, Card, Grid, Icon, Row, Section, Text } from '@/components/ui';
import type { Review, Risk } from '@/domain/copilot/records';
import { useSerif } from '@/hooks/useDocumentFonts';
import { SEVERITY_LOOKS } from '../severity';
import { PassageSheet } from './PassageSheet';

function RiskCard({ risk, onOpen }: { risk: Risk; onOpen: () => void }) {
  const serif = useSerif();
  return (
    <Card grow gap="sm" onPress={onOpen}>
      <Row justify="between">
        <Row wrap>
          <Badge {...SEVERITY_LOOKS[risk.severity]} />
          {risk.byAi && <Badge label="From AI" tone="gold" icon="sparkles-outline" />}
        </Row>
        <Icon name="chevron-forward" size={16} tone="muted" />
      </Row>
      <Text variant="subheading">{risk.title}</Text>
      <Text numberOfLines={3} tone="secondary" style={serif.italic}>
        “{risk.clause}”
      </Text>
      <Text>{risk.note}</Text>
      {risk.citation && (
        <Text variant="small" weight="medium" tone="gold">
          {risk.citation}
        </Text>
      )}
    </Card>
  );
}

export function Risks({ review: { id, risks } }: { review: Review }) {
  const [open, setOpen] = useState<Risk | null>(null);
  return (
    <Section
      title="Risks"
      hint={risks.length > 0 ? 'Most serious first. Open one to see it in the lease.' : undefined}
    >
      {risks.length === 0 ? (
        <Banner tone="success" message="No one-sided terms were found." />
      ) : (
        <Grid>
          {risks.map((risk) => (
            <RiskCard key={`${risk.kind} ${risk.span.start}`} risk={risk} onOpen={() => setOpen(risk)} />
          ))}
        </Grid>
      )}
      {open && (
        <PassageSheet
          reviewId={id}
          title={open.title}
          span={open.span}
          tone={SEVERITY_LOOKS[open.severity].tone}
          onClose={() => setOpen(null)}
        >
          <Banner
            icon="bulb-outline"
            title={open.byAi ? 'What the AI suggests' : 'What to do'}
            message={open.advice}
          />
        </PassageSheet>
      )}
    </Section>
  );
}
