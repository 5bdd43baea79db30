import {
  ChoiceInput,
  DateInput,
  MoneyInput,
  MultiChoiceInput,
  NumberInput,
  SwitchInput,
  TextInput,
} from '@/components/forms';
import type { InputProps } from '@/components/forms/field';
import type { AnswerValue } from '@/domain/drafting/answers';
import type { Question } from '@/domain/drafting/question';
import { CheckList } from './CheckList';

const LONGEST_PILL = 24;

export interface AnswerProps extends Pick<
  InputProps<AnswerValue>,
  'value' | 'onChange' | 'error' | 'focusRef'
> {
  currency: string;
}

const fitPills = (options: { label: string }[]) => options.every(({ label }) => label.length <= LONGEST_PILL);

/** The control for any single answer. */
export function AnswerInput({
  question,
  value,
  currency,
  ...rest
}: AnswerProps & { question: Exclude<Question, { kind: 'list' }> }) {
  const picked = { ...rest, label: question.label, hint: question.hint };
  const typed = { ...picked, optional: !question.required };
  const text = typeof value === 'string' ? value : null;
  const figure = typeof value === 'number' ? value : null;
  switch (question.kind) {
    case 'text':
      return (
        <TextInput
          {...typed}
          value={text}
          kind={question.format === 'words' ? 'text' : question.format}
          limit={question.maxLength}
        />
      );
    case 'longText':
      return (
        <TextInput
          {...typed}
          value={text}
          multiline
          rows={question.key === 'specialTerms' ? 7 : 3}
          limit={question.maxLength}
        />
      );
    case 'money':
      return <MoneyInput {...typed} value={figure} currency={currency} />;
    case 'number':
      return <NumberInput {...typed} value={figure} suffix={question.unit} decimals={question.decimals} />;
    case 'date':
      return <DateInput {...typed} value={text} />;
    case 'yesNo':
      return <SwitchInput {...picked} value={value === true} />;
    case 'choice':
      return (
        <ChoiceInput
          {...picked}
          value={text}
          options={question.options}
          layout={fitPills(question.options) ? 'pills' : 'cards'}
        />
      );
    case 'choices': {
      const Choices = fitPills(question.options) ? MultiChoiceInput<string> : CheckList;
      return (
        <Choices
          {...picked}
          value={[value].flat().filter((each) => typeof each === 'string')}
          options={question.options}
        />
      );
    }
  }
}
