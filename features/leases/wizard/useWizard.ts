import { useEffect, useState } from 'react';
import { useForm, useWatch, type ResolverResult } from 'react-hook-form';
import type { Answers, AnswerValues } from '@/domain/drafting/answers';
import { findingsOf, isSettled } from '@/domain/drafting/findings';
import type { Step } from '@/domain/drafting/question';
import { problemsOf } from '@/domain/drafting/questionsFor';
import { useRequestId } from '@/hooks/useRequestId';
import { useDraft } from '@/state/useDraft';

export type Page = Step | 'summary';

/** How an unfinished lease is listed, and the address that opens it again. */
interface Bookmark {
  title: string;
  params: Record<string, string | undefined>;
}

export interface SavedWizard {
  answers: Answers;
  page: Page;
  /** Whether the summary has been reached, after which any step leads straight back to it. */
  reviewed: boolean;
  requestId: string;
  bookmark?: Bookmark;
}

export interface WizardStart {
  draftKey: string;
  answers: Answers;
  page?: Page;
  reviewed?: boolean;
  bookmark?: Bookmark;
}

function checkPage(answers: Answers, context?: { page: Page }): ResolverResult<Answers> {
  const step = context?.page === 'summary' ? undefined : context?.page;
  const keys = [
    ...problemsOf(answers, step).map(({ path }) => path.replace(/\..*/, '')),
    ...findingsOf(answers)
      .filter((finding) => finding.step === step && !isSettled(finding, answers))
      .map(({ key }) => key),
  ];
  if (keys.length === 0) return { values: answers, errors: {} };
  return { values: {}, errors: { values: Object.fromEntries(keys.map((key) => [key, { type: 'answer' }])) } };
}

/**
 * The wizard's state, saved on the device from the first change. A question holds no value until it is
 * answered, so its default keeps following earlier answers: the end date the start, the deposit the rent.
 */
export function useWizard({ draftKey, ...start }: WizardStart) {
  const { draft, saveDraft, clearDraft } = useDraft<SavedWizard>(draftKey);
  const { requestId } = useRequestId();
  const [first] = useState<SavedWizard>(draft ?? { page: 'asset', reviewed: false, requestId, ...start });
  const [{ page, reviewed, attempted }, setPlace] = useState({
    page: first.page,
    reviewed: first.reviewed,
    attempted: false,
  });
  const [touched, setTouched] = useState(false);
  const form = useForm({ defaultValues: first.answers, resolver: checkPage, context: { page } });
  const answers = useWatch({ control: form.control }) as Answers;

  useEffect(() => {
    if (touched) saveDraft({ ...first, answers, page, reviewed });
  }, [touched, first, answers, page, reviewed, saveDraft]);

  function goTo(next: Page) {
    setPlace({ page: next, reviewed: reviewed || next === 'summary', attempted: false });
    if (first.bookmark) setTouched(true);
  }

  function change<Key extends 'jurisdiction' | 'reasons' | `values.${string}`>(
    key: Key,
    value: Parameters<typeof form.setValue<Key>>[1],
  ) {
    form.setValue(key, value);
    setTouched(true);
  }

  return {
    control: form.control,
    answers,
    page,
    reviewed,
    /** Whether Next was refused on this page, which is when its errors begin to show. */
    attempted,
    requestId: first.requestId,
    isSaved: draft !== undefined,
    change,
    answer: (values: AnswerValues) =>
      Object.entries(values).forEach(([key, value]) => change(`values.${key}`, value)),
    goTo,
    advanceTo: (next: Page) =>
      form.handleSubmit(
        () => goTo(next),
        () => setPlace({ page, reviewed, attempted: true }),
      )(),
    forget() {
      setTouched(false);
      clearDraft();
    },
  };
}

export type WizardState = ReturnType<typeof useWizard>;
