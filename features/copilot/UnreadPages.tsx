import { Banner } from '@/components/ui';
import { listOf, plural } from '@/domain/values/text';

const MOST_NAMED = 8;

export function UnreadPages({ pages }: { pages: number[] }) {
  if (pages.length === 0) return null;
  const which =
    pages.length > MOST_NAMED
      ? plural(pages.length, 'page')
      : `page${pages.length > 1 ? 's' : ''} ${listOf(pages.map(String))}`;
  return (
    <Banner
      tone="warning"
      title={`Little or no text on ${which}`}
      message="Anything scanned or pictured there is not part of the review."
    />
  );
}
