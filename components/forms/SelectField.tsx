import { useState } from 'react';
import type { OptionValue } from '../ui/option';
import { asField, type InputProps } from './field';
import { FieldFrame } from './FieldFrame';
import { OptionSheet, type OptionSource } from './OptionSheet';
import { PickerButton } from './PickerButton';

interface Props<Value extends OptionValue> extends InputProps<Value, NoInfer<Value>>, OptionSource<Value> {
  placeholder?: string;
  /** Names the value when its option is not on the page that has been loaded. */
  selectedLabel?: string;
}

export function SelectInput<Value extends OptionValue>({
  placeholder = 'Choose',
  selectedLabel,
  ...props
}: Props<Value>) {
  const [open, setOpen] = useState(false);
  const chosen = props.options.find(({ value }) => value === props.value)?.label ?? selectedLabel;
  return (
    <FieldFrame {...props}>
      <PickerButton
        {...props}
        chosen={chosen}
        placeholder={placeholder}
        icon="chevron-down"
        onOpen={() => setOpen(true)}
      />
      {open && <OptionSheet {...props} title={props.label} onClose={() => setOpen(false)} />}
    </FieldFrame>
  );
}

export const SelectField = asField(SelectInput<OptionValue>);
