import { StyleSheet } from 'react-native';
import { layout } from '@/constants/tokens';
import { useTheme } from '@/hooks/useTheme';
import { Icon } from '../ui/Icon';
import { Row, Stack } from '../ui/Layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { asField, type InputProps } from './field';
import { FieldError } from './FieldFrame';
import { SwitchMark } from './SwitchMark';

type Props = InputProps<boolean>;

/** The whole line is the control, so its words can be tapped too. */
function Toggle({
  role,
  focusRef,
  label,
  hint,
  error,
  value,
  onChange,
  disabled,
}: Props & { role: 'switch' | 'checkbox' }) {
  const { colors } = useTheme();
  const checked = Boolean(value);
  return (
    <Stack gap="xs">
      <Touchable
        ref={focusRef}
        role={role}
        aria-label={label}
        accessibilityHint={hint}
        aria-checked={checked}
        disabled={disabled}
        onPress={() => onChange(!checked)}
      >
        <Row gap="md" style={[styles.line, disabled && styles.disabled]}>
          {role === 'checkbox' && (
            <Icon
              name={checked ? 'checkbox' : 'square-outline'}
              size={26}
              color={checked ? colors.primary : colors.inputBorder}
            />
          )}
          <Stack gap="none" grow>
            <Text weight={role === 'switch' ? 'semibold' : 'regular'}>{label}</Text>
            {hint ? (
              <Text variant="small" tone="secondary">
                {hint}
              </Text>
            ) : null}
          </Stack>
          {role === 'switch' && <SwitchMark on={checked} />}
        </Row>
      </Touchable>
      <FieldError error={error} />
    </Stack>
  );
}

export const SwitchInput = (props: Props) => <Toggle {...props} role="switch" />;
export const CheckboxInput = (props: Props) => <Toggle {...props} role="checkbox" />;

export const SwitchField = asField(SwitchInput);
export const CheckboxField = asField(CheckboxInput);

const styles = StyleSheet.create({ line: { minHeight: layout.touchTarget }, disabled: { opacity: 0.5 } });
