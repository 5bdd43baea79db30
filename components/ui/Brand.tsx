import { Image } from 'react-native';
import mark from '@/assets/mark.png';
import { useTheme } from '@/hooks/useTheme';
import { Row, Stack } from './Layout';
import { Text } from './Text';

/** The mark and name, for a navy ground. */
export function Brand({ large }: { large?: boolean }) {
  const { colors } = useTheme();
  const size = large ? 72 : 32;
  const Lockup = large ? Stack : Row;
  return (
    <Lockup gap="sm" align="center">
      <Image aria-hidden source={mark} style={{ width: size, height: size }} />
      <Text variant={large ? 'display' : 'heading'} color={colors.onNavy}>
        Leasemoor
      </Text>
    </Lockup>
  );
}
