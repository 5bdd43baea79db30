import type { ComponentProps } from 'react';
import { CheckboxInput, FieldFrame, type MultiChoiceInput } from '@/components/forms';
import { Stack } from '@/components/ui';

/** Any number of choices whose labels are too long for pills. */
export function CheckList({
  options,
  value,
  onChange,
  ...frame
}: ComponentProps<typeof MultiChoiceInput<string>>) {
  const chosen = value ?? [];
  return (
    <FieldFrame {...frame}>
      <Stack gap="xs" role="group" aria-label={frame.label}>
        {options.map((option) => (
          <CheckboxInput
            key={option.value}
            label={option.label}
            value={chosen.includes(option.value)}
            onChange={(checked) =>
              onChange(checked ? [...chosen, option.value] : chosen.filter((other) => other !== option.value))
            }
          />
        ))}
      </Stack>
    </FieldFrame>
  );
}
