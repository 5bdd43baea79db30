import type { TextInputProps } from 'react-native';
import { space, typeScale } from '@/constants/tokens';
import { useFormat } from '@/hooks/useFormat';
import { InputBox } from '../ui/InputBox';
import { Text } from '../ui/Text';
import { asField, type InputProps } from './field';
import { FieldFrame } from './FieldFrame';

const KEYBOARDS = {
  text: {},
  name: { autoCapitalize: 'words', autoCorrect: false },
  email: { inputMode: 'email', autoCapitalize: 'none', autoCorrect: false, autoComplete: 'email' },
  phone: { inputMode: 'tel', autoComplete: 'tel' },
  address: { autoCapitalize: 'words', autoComplete: 'street-address' },
  code: { autoCapitalize: 'characters', autoCorrect: false, autoComplete: 'off' },
} satisfies Record<string, TextInputProps>;

interface Props extends InputProps<string> {
  kind?: keyof typeof KEYBOARDS;
  multiline?: boolean;
  rows?: number;
  placeholder?: string;
  /** Shows a count as the text nears it. Pasted text is never cut: the schema refuses it. */
  limit?: number;
  autoFocus?: boolean;
  onSubmit?: () => unknown;
}

const { lineHeight } = typeScale.subheading;

export function TextInput({
  focusRef,
  kind = 'text',
  multiline,
  rows = 4,
  limit,
  onSubmit,
  ...props
}: Props) {
  const format = useFormat();
  const text = props.value ?? '';
  return (
    <FieldFrame {...props}>
      <InputBox
        {...KEYBOARDS[kind]}
        ref={focusRef}
        aria-label={props.label}
        accessibilityHint={props.error ?? props.hint}
        value={text}
        onChangeText={props.onChange}
        onBlur={props.onBlur}
        onSubmitEditing={onSubmit && (() => onSubmit())}
        placeholder={props.placeholder}
        autoFocus={props.autoFocus}
        disabled={props.disabled}
        invalid={Boolean(props.error)}
        multiline={multiline}
        style={
          multiline && { minHeight: rows * lineHeight + 2 * space.md, lineHeight, textAlignVertical: 'top' }
        }
      />
      {limit !== undefined && text.length > limit * 0.8 && (
        <Text variant="small" align="right" numeric tone={text.length > limit ? 'danger' : 'secondary'}>
          {format.number(text.length)} of {format.number(limit)} characters
        </Text>
      )}
    </FieldFrame>
  );
}

export const TextField = asField(TextInput);
