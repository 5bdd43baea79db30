import { useLocalSearchParams } from 'expo-router';
import type { LinkPageProps } from './LinkPage';

export function LinkPage({ screen: LinkScreen }: LinkPageProps) {
  const { '#': token = '' } = useLocalSearchParams<{ '#'?: string }>();
  return <LinkScreen key={token} token={token} />;
}
