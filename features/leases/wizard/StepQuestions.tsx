import { useController } from 'react-hook-form';
import { Icon, Row, Stack, Text } from '@/components/ui';
import { findingsOf, limitNotesOf } from '@/domain/drafting/findings';
import type { Problem, Question, Step } from '@/domain/drafting/question';
import { problemsOf, questionsFor } from '@/domain/drafting/questionsFor';
import { withDefaults } from '@/domain/drafting/startAnswers';
import type { AnswerValue } from '@/domain/drafting/answers';
import { withStartMoved } from '@/domain/leases/termLength';
import { AnswerInput } from './AnswerInput';
import { FindingNote } from './FindingNote';
import { ListAnswer } from './ListAnswer';
import { TermLengths } from './TermLengths';
import type { WizardState } from './useWizard';

interface FieldProps {
  wizard: WizardState;
  question: Question;
  value: AnswerValue | undefined;
  problems: Problem[];
}

function QuestionField({ wizard, question, value, problems }: FieldProps) {
  const { key } = question;
  const { ref: focusRef } = useController({ control: wizard.control, name: `values.${key}` }).field;
  const onChange = (changed: AnswerValue) =>
    wizard.answer(
      key === 'startDate' && typeof changed === 'string'
        ? withStartMoved(wizard.answers, changed)
        : { [key]: changed },
    );
  const shared = { value, onChange, focusRef };
  const visibleProblems = wizard.attempted ? problems : [];
  if (question.kind === 'list') {
    return (
      <ListAnswer
        {...shared}
        question={question}
        problems={visibleProblems}
        focusPath={problems.find(({ path }) => path.startsWith(`${key}.`))?.path}
        currency={wizard.answers.currency}
      />
    );
  }
  const error = visibleProblems.find(({ path }) => path === key)?.message;
  return <AnswerInput {...shared} question={question} error={error} currency={wizard.answers.currency} />;
}

/** One step's questions, each with the local rule that binds it and whatever its answer has set off. */
export function StepQuestions({ wizard, step }: { wizard: WizardState; step: Step }) {
  const { answers } = wizard;
  const { values } = withDefaults(answers, step);
  const questions = questionsFor(answers, step);
  const problems = problemsOf(answers, step);
  const findings = findingsOf(answers).filter((finding) => finding.step === step);
  const notes = limitNotesOf(answers);
  const notesOn = (belongs: (key: string) => boolean) =>
    findings
      .filter(({ key }) => belongs(key))
      .map((finding) => <FindingNote key={finding.id} wizard={wizard} finding={finding} />);

  return (
    <>
      {questions.map((question) => {
        const note = notes[question.key];
        const repeatsFinding = findings.some(({ key, level }) => key === question.key && level === 'limit');
        return (
          <Stack key={question.key} gap="sm">
            <QuestionField
              wizard={wizard}
              question={question}
              value={values[question.key]}
              problems={problems}
            />
            {question.key === 'endDate' && <TermLengths wizard={wizard} />}
            {note && !repeatsFinding ? (
              <Row align="start">
                <Icon name="library-outline" size={16} tone="gold" />
                <Text variant="small" tone="gold" grow>
                  {note}
                </Text>
              </Row>
            ) : null}
            {notesOn((key) => key === question.key)}
          </Stack>
        );
      })}
      {notesOn((key) => !questions.some((question) => question.key === key))}
    </>
  );
}
