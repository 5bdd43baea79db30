import type { Page } from '@playwright/test';
import { STEPS, type Step } from '@/domain/drafting/question';
import { expect } from './browser';
import { shown } from './fields';

export const press = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).click();

export const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });

export async function fill(page: Page, answers: Record<string, string> = {}) {
  for (const [label, text] of Object.entries(answers)) await field(page, label).fill(text);
}

/** Types each step's answers and presses Next, from one step up to but not including another. */
export async function answerSteps(
  page: Page,
  answers: Partial<Record<Step, Record<string, string>>>,
  from: Step = 'asset',
  until?: Step,
) {
  for (const step of STEPS.slice(STEPS.indexOf(from), until && STEPS.indexOf(until))) {
    await expect(shown(page, `Step ${STEPS.indexOf(step) + 1} of 9`)).toBeVisible();
    await fill(page, answers[step]);
    await press(page, 'Next');
  }
}
