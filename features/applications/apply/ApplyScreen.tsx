import { HeroPage, QueryBoundary } from '@/components/ui';
import { openApplicationLink } from '@/domain/applications/operations';
import { hasCode } from '@/domain/errors/AppError';
import { useRead } from '@/hooks/useRecords';
import { call } from '@/lib/call';
import { ApplicationSteps } from './ApplicationSteps';
import { OfferRow } from './OfferRow';
import { StartPage } from './StartPage';
import { SubmittedPage } from './SubmittedPage';

export default function ApplyScreen({ token }: { token: string }) {
  const query = useRead(['link', 'application', token], () => call(openApplicationLink, { token }));
  if (hasCode(query.error, 'application_link_dead', 'invalid')) {
    return <HeroPage title="This link no longer works" subtitle="Ask whoever sent it for a new one." />;
  }
  if (!query.data) {
    return (
      <HeroPage title="Opening the application">
        <QueryBoundary query={query}>{() => null}</QueryBoundary>
      </HeroPage>
    );
  }

  const { offer, open, application } = query.data;
  if (application && application.stage !== 'unfinished') {
    return <SubmittedPage token={token} offer={offer} application={application} />;
  }
  if (!open) {
    const { name, email } = offer.manager;
    return (
      <HeroPage title="Applications have closed" subtitle={`You can reach ${name} at ${email}.`}>
        <OfferRow offer={offer} />
      </HeroPage>
    );
  }
  if (!application) return <StartPage token={token} offer={offer} />;
  return <ApplicationSteps token={token} offer={offer} saved={application.form} />;
}
