import type { IconName } from './Icon';

export type OptionValue = string | number | boolean | null;

export interface Option<Value extends OptionValue = string> {
  value: Value;
  label: string;
  hint?: string;
  icon?: IconName;
}

export interface OneOf<Value extends OptionValue> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: NoInfer<Value>) => void;
}
