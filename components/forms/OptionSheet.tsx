import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { layout, radius, space } from '@/constants/tokens';
import { folded } from '@/domain/values/sortKey';
import { useTheme } from '@/hooks/useTheme';
import { Icon } from '../ui/Icon';
import { Row, Stack } from '../ui/Layout';
import type { Option, OptionValue } from '../ui/option';
import type { ChoiceProps } from '../ui/Pills';
import { SearchBar } from '../ui/SearchBar';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const SEARCH_ABOVE = 8;
const MOST_SHOWN = 80;

export interface OptionSource<Value extends OptionValue> {
  options: readonly Option<Value>[];
  /** Hands the search to the caller, for options that come from the server a page at a time. */
  onSearch?: (text: string) => void;
  listFooter?: ReactNode;
}

interface Props<Value extends OptionValue> extends OptionSource<Value> {
  title: string;
  value?: Value | null;
  onChange: (value: Value) => void;
  onClose: () => void;
}

function OptionRow({ label, hint, icon, checked, onPress }: ChoiceProps) {
  const { tones } = useTheme();
  return (
    <Touchable role="radio" aria-checked={checked} onPress={onPress}>
      <Row gap="md" style={[styles.option, checked && { backgroundColor: tones.info.tint }]}>
        {icon && <Icon name={icon} />}
        <Stack gap="none" grow>
          <Text variant="subheading" weight={checked ? 'semibold' : 'regular'}>
            {label}
          </Text>
          {hint ? (
            <Text variant="small" tone="secondary">
              {hint}
            </Text>
          ) : null}
        </Stack>
        {checked && <Icon name="checkmark" tone="info" />}
      </Row>
    </Touchable>
  );
}

export function OptionSheet<Value extends OptionValue>({
  title,
  options,
  value,
  onChange,
  onClose,
  onSearch,
  listFooter,
}: Props<Value>) {
  const [typed, setTyped] = useState('');
  const matches = options.filter(({ label, hint = '' }) =>
    folded(`${label} ${hint}`).includes(folded(typed)),
  );
  const search = onSearch
    ? { onSearch }
    : options.length > SEARCH_ABOVE && { onSearch: setTyped, pauseMs: 0 };

  function close() {
    onSearch?.('');
    onClose();
  }

  function choose(option: Option<Value>) {
    onChange(option.value);
    close();
  }

  return (
    <Sheet title={title} onClose={close} top={search && <SearchBar label="Search" {...search} />}>
      <Stack role="radiogroup" aria-label={title} gap="none">
        {matches.slice(0, onSearch ? undefined : MOST_SHOWN).map((option) => (
          <OptionRow
            key={String(option.value)}
            {...option}
            checked={option.value === value}
            onPress={() => choose(option)}
          />
        ))}
      </Stack>
      {matches.length === 0 && (
        <Text tone="secondary" align="center">
          Nothing matches.
        </Text>
      )}
      {!onSearch && matches.length > MOST_SHOWN && (
        <Text tone="secondary" align="center">
          Search to find the other {matches.length - MOST_SHOWN}.
        </Text>
      )}
      {listFooter}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  option: {
    minHeight: layout.control,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.md,
  },
});
