import { Button, Row } from '@/components/ui';

export function LegalLinks() {
  return (
    <Row wrap gap="none" justify="center">
      <Button compact variant="ghost" label="Terms" href="/terms" />
      <Button compact variant="ghost" label="Privacy" href="/privacy" />
      <Button compact variant="ghost" label="Verify a lease" href="/verify" />
    </Row>
  );
}
