import { Keyboard } from 'react-native';
import { space } from '@/constants/tokens';
import { Icon, type IconName } from '../ui/Icon';
import { useBoxStyle } from '../ui/InputBox';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import type { InputProps } from './field';

interface Props extends Pick<InputProps<unknown>, 'label' | 'error' | 'disabled' | 'focusRef'> {
  chosen: string | undefined;
  placeholder: string;
  icon: IconName;
  onOpen: () => void;
}

/** Looks like a field, and opens the sheet in which its value is chosen. */
export function PickerButton({ label, error, disabled, focusRef, chosen, placeholder, icon, onOpen }: Props) {
  const box = useBoxStyle({ invalid: Boolean(error), disabled });
  function open() {
    Keyboard.dismiss();
    onOpen();
  }
  return (
    <Touchable
      ref={focusRef}
      aria-label={`${label}: ${chosen ?? placeholder}`}
      aria-haspopup="dialog"
      disabled={disabled}
      onPress={open}
      style={box}
    >
      <Text
        grow
        variant="subheading"
        weight="regular"
        tone={chosen ? undefined : 'muted'}
        style={{ paddingVertical: space.sm }}
      >
        {chosen ?? placeholder}
      </Text>
      <Icon name={disabled ? 'lock-closed-outline' : icon} size={18} />
    </Touchable>
  );
}
