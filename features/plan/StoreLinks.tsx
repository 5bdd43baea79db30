import { Button, Row } from '@/components/ui';
import { openLink } from '@/lib/openLink';
import { services } from '@/lib/services';
import { usePurchases } from './useStore';

// These open beside the app, so that a form waiting under the upgrade prompt stays as it is.
const openPage = (path: string) => () => openLink(services().appUrl + path);

export function StoreLinks({ onRestored }: { onRestored?: () => void }) {
  const { restore } = usePurchases(onRestored);
  return (
    <Row wrap gap="none" justify="center">
      {services().billing && (
        <Button compact variant="ghost" label="Restore purchases" needsConnection onPress={restore} />
      )}
      <Row gap="none">
        <Button compact variant="ghost" label="Terms" onPress={openPage('/terms')} />
        <Button compact variant="ghost" label="Privacy" onPress={openPage('/privacy')} />
      </Row>
    </Row>
  );
}
