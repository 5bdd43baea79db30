import { Banner, Card, ListCard, ListRow, Section, Stack, Text } from '@/components/ui';
import { keyTermsOf } from '@/domain/drafting/assembleLease';
import { findingsOf, isSettled, obstaclesOf } from '@/domain/drafting/findings';
import { STEP_TITLES, STEPS } from '@/domain/drafting/question';
import { digestOf } from '@/domain/leases/digest';
import type { WizardState } from './useWizard';

export function Summary({ wizard: { answers, goTo } }: { wizard: WizardState }) {
  const obstacles = obstaclesOf(answers);
  const cautions = findingsOf(answers).filter((finding) => isSettled(finding, answers));
  return (
    <>
      {obstacles.length === 0 && (
        <Card label="Key terms">
          {keyTermsOf(answers).map(({ label, value }, index) => (
            <Stack key={index} gap="none">
              <Text variant="small" weight="semibold" tone="gold">
                {label}
              </Text>
              <Text>{value}</Text>
            </Stack>
          ))}
        </Card>
      )}
      {cautions.map(({ id, message }) => (
        <Banner key={id} tone="warning" message={message}>
          {answers.reasons[id] ? <Text variant="small">Your reason: {answers.reasons[id]}</Text> : null}
        </Banner>
      ))}
      <Section title="Your answers">
        <ListCard>
          {STEPS.map((step) => {
            const obstacle = obstacles.find((each) => each.step === step);
            return (
              <ListRow
                key={step}
                title={STEP_TITLES[step]}
                subtitle={obstacle ? `Needs attention. ${obstacle.message}` : digestOf(answers, step)}
                icon={obstacle ? 'alert' : 'checkmark'}
                tone={obstacle ? 'danger' : 'success'}
                onPress={() => goTo(step)}
              />
            );
          })}
        </ListCard>
      </Section>
    </>
  );
}
