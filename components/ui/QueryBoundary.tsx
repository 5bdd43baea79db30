import type { ReactNode } from 'react';
import { useOnline } from '@/hooks/useOnline';
import { EmptyState, ErrorState, type EmptyStateProps } from './EmptyState';
import { Screen, type ScreenProps } from './Screen';
import { Skeleton } from './Skeleton';

/** The part of a react-query result that the kit reads. */
export interface Loadable<Data> {
  data: Data | undefined;
  error: unknown;
  refetch: () => unknown;
}

interface Props<Data> {
  query: Loadable<Data>;
  /** Shown for an empty list, or a record that does not exist. */
  empty?: EmptyStateProps;
  skeleton?: ReactNode;
  children: (data: NonNullable<Data>) => ReactNode;
}

const NOT_FOUND: EmptyStateProps = {
  icon: 'search-outline',
  title: 'We could not find that',
  hint: 'It may have been removed, or belong to another account.',
  action: { label: 'Go to Home', href: '/' },
};

const NOT_ON_DEVICE: EmptyStateProps = {
  icon: 'cloud-offline-outline',
  tone: 'neutral',
  title: 'Not saved on this device',
  hint: 'This will load as soon as you are connected again.',
};

export function QueryBoundary<Data>({ query, empty, skeleton = <Skeleton />, children }: Props<Data>) {
  const online = useOnline();
  const { data } = query;
  if (data === undefined) {
    if (!online) return <EmptyState {...NOT_ON_DEVICE} compact={empty?.compact} />;
    return query.error ? <ErrorState error={query.error} onRetry={query.refetch} /> : skeleton;
  }
  if (data === null) return <EmptyState {...(empty ?? NOT_FOUND)} />;
  return empty && Array.isArray(data) && data.length === 0 ? <EmptyState {...empty} /> : children(data);
}

/** For a screen whose header depends on its record: a plain one stands in until the record is there. */
export function QueryScreen<Data>({
  title,
  back,
  width,
  ...boundary
}: Props<Data> & Pick<ScreenProps, 'title' | 'back' | 'width'>) {
  const { data } = boundary.query;
  if (data !== undefined && data !== null) return boundary.children(data);
  return (
    <Screen title={title} back={back} width={width}>
      <QueryBoundary {...boundary} />
    </Screen>
  );
}
