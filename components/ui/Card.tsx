import { createContext, Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '@/constants/colors';
import { radius, shadow, space, type Space } from '@/constants/tokens';
import { useTheme } from '@/hooks/useTheme';
import type { Target } from './action';
import { Divider, elementsOf } from './Layout';
import { Touchable } from './Touchable';

interface Props extends Target {
  /** What a screen reader says in place of the card's text. */
  label?: string;
  tone?: Tone;
  gap?: Space;
  padding?: Space;
  /** Fills its grid cell, so that cards side by side are equally tall. */
  grow?: boolean;
  children: ReactNode;
}

export function Card({ label, tone, gap = 'md', padding = 'lg', grow, children, ...target }: Props) {
  const { colors, tones } = useTheme();
  const style = [
    styles.card,
    { gap: space[gap], padding: space[padding], flexGrow: grow ? 1 : 0 },
    { backgroundColor: colors.card, borderColor: tone ? tones[tone].color : colors.border },
  ];
  return target.onPress || target.href ? (
    <Touchable {...target} aria-label={label} style={style}>
      {children}
    </Touchable>
  ) : (
    <View role={label ? 'group' : undefined} aria-label={label} style={style}>
      {children}
    </View>
  );
}

/** True where rows reach the card's edges, and so bring their own padding. */
export const InListCard = createContext(false);

export function ListCard({ label, children }: Pick<Props, 'label' | 'children'>) {
  return (
    <Card gap="none" padding="none" label={label}>
      <InListCard value>
        {elementsOf(children).map((row, position) => (
          <Fragment key={row.key}>
            {position > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </InListCard>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: radius.lg, boxShadow: shadow.card },
});
