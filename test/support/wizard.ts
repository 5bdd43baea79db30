import type { Page } from '@playwright/test';
import { STEPS, type Step } from '@/domain/drafting/question';
import { expect } from './browser';
import { clickButton, fillFields } from './controls';
import { shown } from './fields';

/** Types each step's answers and presses Next, from one step up to but not including another. */
export async function answerSteps(
  page: Page,
  answers: Partial<Record<Step, Record<string, string>>>,
  from: Step = 'asset',
  until?: Step,
) {
  for (const step of STEPS.slice(STEPS.indexOf(from), until && STEPS.indexOf(until))) {
    await expect(shown(page, `Step ${STEPS.indexOf(step) + 1} of 9`)).toBeVisible();
    await fillFields(page, answers[step]);
    await clickButton(page, 'Next');
  }
}
