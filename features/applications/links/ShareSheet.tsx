import { Button, Card, Sheet, Text, toast } from '@/components/ui';
import { shareText } from '@/lib/shareText';

// The link is shown first because browsers allow copying only straight after a tap, not after a request.
export function ShareSheet({ url, onClose }: { url: string; onClose: () => void }) {
  async function share() {
    if ((await shareText(url)) === 'copied') toast.success('Link copied');
  }
  return (
    <Sheet
      title="Share the link"
      onClose={onClose}
      footer={<Button icon="share-outline" label="Copy or share" onPress={share} />}
    >
      <Text>Put it in a listing or a message. Whoever opens it is e-mailed a private link of their own.</Text>
      <Card>
        <Text selectable variant="small">
          {url}
        </Text>
      </Card>
    </Sheet>
  );
}
