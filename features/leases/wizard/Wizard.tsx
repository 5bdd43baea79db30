import type { ReactNode } from 'react';
import { Button, ButtonRow, confirm, goBack } from '@/components/ui';
import { STEPS } from '@/domain/drafting/question';
import { FirstPayment } from './FirstPayment';
import { OverlapWarning, type LeaseIdentity } from './OverlapWarning';
import { PlaceQuestion } from './PlaceQuestion';
import { StepQuestions } from './StepQuestions';
import { Summary } from './Summary';
import { useHardwareBack } from './useHardwareBack';
import type { Page, WizardState } from './useWizard';
import { WizardFrame } from './WizardFrame';

const PAGES: Page[] = [...STEPS, 'summary'];

interface Props {
  wizard: WizardState;
  lease: LeaseIdentity;
  title: string;
  subtitle: string;
  /** Shown above a page's own content. */
  above?: Partial<Record<Page, ReactNode>>;
  /** The summary's buttons. */
  finish: ReactNode;
}

export function Wizard({ wizard, lease, above, finish, ...titles }: Props) {
  const { page, reviewed, goTo, advanceTo } = wizard;
  const [previous, next] = [-1, 1].map((offset) => PAGES[PAGES.indexOf(page) + offset]);

  // After the summary has been reached, steps are opened in any order, so Back closes the wizard.
  useHardwareBack(previous && !reviewed ? () => goTo(previous) : undefined);

  async function discardAnswers() {
    if (!(await confirm({ title: 'Discard these answers?', confirmLabel: 'Discard', destructive: true })))
      return;
    wizard.forget();
    goBack('/leases');
  }

  const stepButtons = next && (
    <ButtonRow>
      {previous && <Button variant="secondary" label="Previous" onPress={() => goTo(previous)} />}
      {reviewed && next !== 'summary' && (
        <Button variant="secondary" label="Summary" onPress={() => void advanceTo('summary')} />
      )}
      <Button label="Next" onPress={() => void advanceTo(next)} />
    </ButtonRow>
  );
  return (
    <WizardFrame
      {...titles}
      page={page}
      menu={[
        wizard.isSaved && {
          label: 'Discard answers',
          icon: 'trash-outline',
          destructive: true,
          onPress: discardAnswers,
        },
      ]}
      footer={stepButtons ?? finish}
    >
      {above?.[page]}
      {page === 'jurisdiction' && <PlaceQuestion wizard={wizard} />}
      {page === 'summary' && <OverlapWarning wizard={wizard} lease={lease} />}
      {page === 'summary' ? <Summary wizard={wizard} /> : <StepQuestions wizard={wizard} step={page} />}
      {page === 'term' && <OverlapWarning wizard={wizard} lease={lease} />}
      {page === 'rent' && <FirstPayment answers={wizard.answers} />}
    </WizardFrame>
  );
}
