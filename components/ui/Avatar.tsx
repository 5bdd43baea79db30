import { radius } from '@/constants/tokens';
import { useTheme } from '@/hooks/useTheme';
import { Stack } from './Layout';
import { Text } from './Text';

function initialsOf(name: string) {
  const [first = '', ...others] = name
    .trim()
    .split(/\s+/)
    .map((word) => Array.from(word)[0]);
  return `${first}${others.at(-1) ?? ''}`.toUpperCase();
}

export function Avatar({ name, size = 40 }: { name: string; size?: number }) {
  const { tones } = useTheme();
  const disc = { width: size, height: size, borderRadius: radius.round, backgroundColor: tones.gold.tint };
  return (
    <Stack aria-hidden align="center" justify="center" style={disc}>
      <Text variant={size > 48 ? 'heading' : 'small'} weight="bold" tone="gold" allowFontScaling={false}>
        {initialsOf(name)}
      </Text>
    </Stack>
  );
}
