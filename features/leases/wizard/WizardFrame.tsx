import { useEffect, useRef } from 'react';
import type { ScrollView } from 'react-native';
import { Heading, ProgressBar, Row, Screen, Stack, Text } from '@/components/ui';
import type { ScreenProps } from '@/components/ui/Screen';
import { STEP_TITLES, STEPS } from '@/domain/drafting/question';
import type { Page } from './useWizard';

const HEADINGS: Record<Page, string> = {
  asset: 'What are you leasing?',
  jurisdiction: 'Which law applies?',
  parties: 'Who is signing?',
  term: 'How long does it run?',
  rent: 'What is paid, and when?',
  deposit: 'What will you hold as security?',
  fees: 'Are there any other charges?',
  rules: 'What are the rules?',
  special: 'Have you agreed on anything else?',
  summary: 'Does this look right?',
};

export function WizardFrame({ page, children, ...screen }: ScreenProps & { page: Page }) {
  const scroller = useRef<ScrollView>(null);
  useEffect(() => scroller.current?.scrollTo({ y: 0, animated: false }), [page]);
  const number = page === 'summary' ? STEPS.length + 1 : STEPS.indexOf(page) + 1;
  const progress = (
    <>
      <Row justify="between" aria-live="polite">
        <Text variant="small" weight="semibold">
          {page === 'summary' ? 'Summary' : STEP_TITLES[page]}
        </Text>
        {page !== 'summary' && (
          <Text variant="small" tone="secondary" numeric>
            Step {number} of {STEPS.length}
          </Text>
        )}
      </Row>
      <ProgressBar label="Progress" value={number / (STEPS.length + 1)} />
    </>
  );
  return (
    <Screen
      back="/leases"
      width="form"
      top={progress}
      scrollRef={scroller}
      offlineNote="Your answers are kept on this device. Writing the lease needs a connection."
      {...screen}
    >
      <Stack gap="xl">
        <Heading variant="title">{HEADINGS[page]}</Heading>
        {children}
      </Stack>
    </Screen>
  );
}
