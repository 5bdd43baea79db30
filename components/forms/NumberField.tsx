import { useState } from 'react';
import { Platform } from 'react-native';
import { minorDigits, toMajor } from '@/domain/values/money';
import { understood, type Reading } from '@/domain/values/reading';
import { readAmount, readNumber } from '@/domain/values/typedNumbers';
import { useFormat } from '@/hooks/useFormat';
import { InputBox } from '../ui/InputBox';
import { Text } from '../ui/Text';
import { asField, type InputProps } from './field';
import { FieldFrame } from './FieldFrame';

/** Text that cannot be read gives NaN, which no schema accepts. */
interface FigureProps extends InputProps<number, number | null> {
  whenEmpty?: number | null;
  placeholder?: string;
  suffix?: string;
  signed?: boolean;
}

interface Notation {
  decimals: number;
  read: (typed: string) => Reading<number>;
  write: (value: number) => string;
}

const SIGNED_KEYBOARD = Platform.select({ ios: 'numbers-and-punctuation', android: 'numeric' } as const);

function FigureInput({
  focusRef,
  value = null,
  whenEmpty = null,
  decimals,
  read,
  write,
  ...props
}: FigureProps & Notation) {
  const [typed, setTyped] = useState<string | null>(null);
  const [finished, setFinished] = useState(false);
  const readingOf = (text: string) => (text.trim() ? read(text) : understood(whenEmpty));
  const valueOf = (text: string) => {
    const reading = readingOf(text);
    return reading.ok ? reading.value : NaN;
  };

  // What was typed stays as it is until the value is changed from outside.
  const written = value === null || value === whenEmpty || Number.isNaN(value) ? '' : write(value);
  const text = typed !== null && Object.is(valueOf(typed), value) ? typed : written;
  const reading = readingOf(text);
  const error =
    !reading.ok && Number.isNaN(value) && (finished || props.error) ? reading.problem : props.error;

  function change(next: string) {
    setTyped(next);
    setFinished(false);
    props.onChange(valueOf(next));
  }

  function finish() {
    setFinished(true);
    props.onBlur?.();
  }

  return (
    <FieldFrame {...props} error={error}>
      <InputBox
        ref={focusRef}
        aria-label={props.label}
        accessibilityHint={error ?? props.suffix}
        keyboardType={props.signed ? SIGNED_KEYBOARD : decimals > 0 ? 'decimal-pad' : 'number-pad'}
        value={text}
        onChangeText={change}
        onBlur={finish}
        maxLength={40}
        autoComplete="off"
        placeholder={props.placeholder ?? (whenEmpty === null ? undefined : write(whenEmpty))}
        disabled={props.disabled}
        invalid={Boolean(error)}
        after={props.suffix ? <Text tone="secondary">{props.suffix}</Text> : null}
      />
    </FieldFrame>
  );
}

/** Digits that the field can read back in any locale. */
const PLAIN = { useGrouping: false, numberingSystem: 'latn' };

export function NumberInput({ decimals = 0, ...props }: FigureProps & { decimals?: number }) {
  const { locale } = useFormat();
  return (
    <FigureInput
      {...props}
      decimals={decimals}
      read={(typed) => readNumber(typed, locale, decimals)}
      write={(value) => value.toLocaleString(locale, { ...PLAIN, maximumFractionDigits: 6 })}
    />
  );
}

export function MoneyInput({ currency, suffix, ...props }: FigureProps & { currency: string }) {
  const { locale } = useFormat();
  const decimals = minorDigits(currency);
  function write(amount: number) {
    const major = toMajor(amount, currency);
    return major.toLocaleString(locale, {
      ...PLAIN,
      minimumFractionDigits: Number.isInteger(major) ? 0 : decimals,
    });
  }
  return (
    <FigureInput
      {...props}
      suffix={suffix ? `${currency} ${suffix}` : currency}
      decimals={decimals}
      read={(typed) => readAmount(typed, currency, locale)}
      write={write}
    />
  );
}

export const NumberField = asField(NumberInput);
export const MoneyField = asField(MoneyInput);
