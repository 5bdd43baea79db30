import { Badge, Button, Card, Heading, IconBadge, Row, Stack, Text } from '@/components/ui';
import { PRODUCTS } from '@/domain/plan/catalogue';
import type { Subscription } from '@/domain/plan/records';
import { useFormat } from '@/hooks/useFormat';
import { openLink } from '@/lib/openLink';
import { Benefits } from './Benefits';
import { useOffers } from './useOffers';
import { useStorefront } from './useStore';
import { FREE_GIVES, PRO_GIVES } from './words';

interface TitleProps {
  name: string;
  about: string;
  pro?: boolean;
  current?: boolean;
}

function PlanTitle({ name, about, pro, current }: TitleProps) {
  return (
    <Row gap="md">
      <IconBadge size={48} icon={pro ? 'ribbon-outline' : 'leaf-outline'} tone={pro ? 'gold' : 'info'} />
      <Stack gap="none" grow>
        <Row wrap justify="between">
          <Heading variant="heading">{name}</Heading>
          {current && <Badge label="Your plan" tone="success" />}
        </Row>
        <Text tone="secondary">{about}</Text>
      </Stack>
    </Row>
  );
}

export function FreeCard() {
  return (
    <Card gap="lg">
      <PlanTitle current name="Free" about="All you need to start" />
      <Benefits items={FREE_GIVES} tone="info" />
    </Card>
  );
}

export function ProOfferCard() {
  const { choices, buyButton } = useOffers([]);
  return (
    <Card gap="lg" tone="gold">
      <PlanTitle pro name="Pro" about="For a portfolio that is growing" />
      <Benefits items={['Everything in Free', ...PRO_GIVES]} tone="gold" />
      {choices}
      {buyButton}
    </Card>
  );
}

export function SubscriptionCard({ productId, expiresAt, renews }: Subscription) {
  const { day } = useFormat();
  const manageUrl = useStorefront().data?.manageUrl;
  return (
    <Card gap="lg" tone="gold">
      <PlanTitle
        pro
        current
        name={PRODUCTS[productId].title}
        about={`${renews ? 'Renews' : 'Ends'} on ${day(expiresAt)}`}
      />
      <Benefits items={PRO_GIVES} tone="gold" />
      {manageUrl && (
        <Button
          variant="secondary"
          label="Manage subscription"
          icon="open-outline"
          onPress={() => openLink(manageUrl)}
        />
      )}
    </Card>
  );
}
