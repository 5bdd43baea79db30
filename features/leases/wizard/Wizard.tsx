import type { ReactNode } from 'react';
import { Button, ButtonRow, confirm, goBack } from '@/components/ui';
import { STEPS } from '@/domain/drafting/question';
import { PlaceQuestion } from './PlaceQuestion';
import { StepQuestions } from './StepQuestions';
import { Summary } from './Summary';
import type { Page, WizardState } from './useWizard';
import { WizardFrame } from './WizardFrame';

const PAGES: Page[] = [...STEPS, 'summary'];

interface Props {
  wizard: WizardState;
  title: string;
  subtitle: string;
  /** Shown above a page's own content. */
  above?: Partial<Record<Page, ReactNode>>;
  /** The summary's buttons. */
  finish: ReactNode;
}

export function Wizard({ wizard, above, finish, ...titles }: Props) {
  const { page, reviewed, goTo, advanceTo } = wizard;
  const [previous, next] = [-1, 1].map((offset) => PAGES[PAGES.indexOf(page) + offset]);

  async function discard() {
    if (!(await confirm({ title: 'Discard these answers?', confirmLabel: 'Discard', destructive: true })))
      return;
    wizard.forget();
    goBack('/leases');
  }

  const steering = next && (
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
          onPress: discard,
        },
      ]}
      footer={steering ?? finish}
    >
      {above?.[page]}
      {page === 'jurisdiction' && <PlaceQuestion wizard={wizard} />}
      {page === 'summary' ? <Summary wizard={wizard} /> : <StepQuestions wizard={wizard} step={page} />}
    </WizardFrame>
  );
}
