import { useRef, useState } from 'react';
import { View } from 'react-native';
import { space } from '@/constants/tokens';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { InputBox } from './InputBox';

export interface SearchProps {
  label: string;
  /** The search that the bar starts with. */
  value?: string;
  onSearch: (text: string) => void;
  /** How long typing must rest before a search is made. */
  pauseMs?: number;
}

export function SearchBar({ label, value = '', onSearch, pauseMs = 250 }: SearchProps) {
  const [text, setText] = useState(value);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);

  function change(typed: string) {
    setText(typed);
    clearTimeout(timer.current);
    if (typed && pauseMs) timer.current = setTimeout(() => onSearch(typed), pauseMs);
    else onSearch(typed);
  }

  return (
    <InputBox
      role="searchbox"
      aria-label={label}
      placeholder={label}
      value={text}
      onChangeText={change}
      maxLength={100}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      before={<Icon name="search-outline" />}
      after={
        text !== '' && (
          <View style={{ marginRight: -space.md }}>
            <IconButton icon="close-circle" label="Clear search" tone="muted" onPress={() => change('')} />
          </View>
        )
      }
    />
  );
}
