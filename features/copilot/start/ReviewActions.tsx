import { Banner, Button, ButtonRow } from '@/components/ui';
import { hasCode, messageOf } from '@/domain/errors/AppError';
import { ReviewProgress } from './ReviewProgress';
import type { useReviewRequest } from './useReviewRequest';

export function ReviewActions({ review, failure, working }: ReturnType<typeof useReviewRequest>) {
  const doubted = hasCode(failure?.error, 'review_not_a_lease');
  const aiFailed = hasCode(
    failure?.error,
    'timeout',
    'ai_unavailable',
    'ai_refused',
    'ai_unusable',
    'ai_too_long',
  );
  return (
    <>
      {working && <ReviewProgress />}
      {failure && <Banner tone={doubted ? 'warning' : 'danger'} message={messageOf(failure.error)} />}
      {aiFailed ? (
        <ButtonRow>
          <Button
            needsConnection
            variant="secondary"
            label="Review without AI"
            onPress={() => review({ withoutAi: true })}
          />
          <Button needsConnection label="Retry" onPress={() => review()} />
        </ButtonRow>
      ) : (
        <Button
          needsConnection
          busy={working}
          icon="sparkles-outline"
          label={doubted ? 'Review anyway' : 'Review lease'}
          onPress={() => review(doubted ? { anyway: true } : {})}
        />
      )}
    </>
  );
}
