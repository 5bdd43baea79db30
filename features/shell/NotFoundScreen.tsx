import { router } from 'expo-router';
import { Button, HeroPage } from '@/components/ui';

export function NotFoundScreen() {
  return (
    <HeroPage
      title="Page not found"
      subtitle="If you followed a link from an e-mail, check that the whole address was copied."
    >
      <Button variant="gold" label="Go to Home" onPress={() => router.replace('/')} />
    </HeroPage>
  );
}
