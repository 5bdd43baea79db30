import { ProgressBar, Row, Text } from '@/components/ui';

const STEPS = ['File', 'Columns', 'Details', 'Preview'] as const;
type ImportStep = (typeof STEPS)[number];

/** The `Screen` props that every step shares. */
export const IMPORT_PAGE = {
  title: 'Import a rent roll',
  back: '/properties',
  width: 'form',
  offlineNote: 'You can check your file now. Importing needs a connection.',
} as const;

export function StepProgress({ step }: { step: ImportStep }) {
  const stepNumber = STEPS.indexOf(step) + 1;
  return (
    <>
      <Row justify="between" aria-live="polite">
        <Text variant="small" weight="semibold">
          {step}
        </Text>
        <Text variant="small" tone="secondary" numeric>
          Step {stepNumber} of {STEPS.length}
        </Text>
      </Row>
      <ProgressBar label="Progress" value={stepNumber / STEPS.length} />
    </>
  );
}
