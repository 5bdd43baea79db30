import { View } from 'react-native';
import { Grid, Row } from '../ui/Layout';
import type { Option, OptionValue } from '../ui/option';
import { Pill } from '../ui/Pills';
import { ChoiceCard } from './ChoiceCard';
import { asField, type InputProps } from './field';
import { FieldFrame } from './FieldFrame';

interface ChoiceInputProps<Value extends OptionValue> extends InputProps<Value, NoInfer<Value>> {
  options: readonly Option<Value>[];
  layout?: 'pills' | 'cards' | 'tiles';
}

export function ChoiceInput<Value extends OptionValue>({
  focusRef,
  options,
  layout,
  ...props
}: ChoiceInputProps<Value>) {
  const asPills = layout ? layout === 'pills' : options.every(({ hint }) => !hint);
  const tile = layout === 'tiles';
  const choices = options.map(({ value, ...option }) => {
    const choice = {
      ...option,
      checked: value === props.value,
      disabled: props.disabled,
      onPress: () => props.onChange(value),
    };
    return asPills ? (
      <Pill key={String(value)} {...choice} />
    ) : (
      <ChoiceCard key={String(value)} {...choice} tile={tile} />
    );
  });
  return (
    <FieldFrame {...props}>
      <View ref={focusRef} tabIndex={-1} role="radiogroup" aria-label={props.label}>
        {asPills ? (
          <Row wrap>{choices}</Row>
        ) : (
          <Grid gap="sm" columns={tile ? 2 : 1} wideColumns={tile ? 4 : 1}>
            {choices}
          </Grid>
        )}
      </View>
    </FieldFrame>
  );
}

interface MultiChoiceProps<Value extends OptionValue> extends InputProps<readonly Value[], NoInfer<Value>[]> {
  options: readonly Option<Value>[];
}

export function MultiChoiceInput<Value extends OptionValue>({ options, ...props }: MultiChoiceProps<Value>) {
  const chosen = props.value ?? [];
  return (
    <FieldFrame {...props}>
      <Row wrap role="group" aria-label={props.label}>
        {options.map(({ value, label }) => {
          const checked = chosen.includes(value);
          return (
            <Pill
              key={String(value)}
              role="checkbox"
              label={label}
              icon={checked ? 'checkmark' : 'add'}
              checked={checked}
              disabled={props.disabled}
              onPress={() =>
                props.onChange(checked ? chosen.filter((other) => other !== value) : [...chosen, value])
              }
            />
          );
        })}
      </Row>
    </FieldFrame>
  );
}

export const ChoiceField = asField(ChoiceInput<OptionValue>);
