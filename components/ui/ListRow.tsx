import { useContext, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '@/constants/colors';
import { layout, space } from '@/constants/tokens';
import { useScreenSize } from '@/hooks/useScreenSize';
import type { Target } from './action';
import { InListCard } from './Card';
import { Icon, IconBadge, type IconName } from './Icon';
import { Row, Stack } from './Layout';
import { Text, type TextTone } from './Text';
import { Touchable } from './Touchable';

interface Props extends Target {
  title: string;
  subtitle?: string | null;
  icon?: IconName;
  tone?: Tone;
  leading?: ReactNode;
  value?: string;
  valueTone?: TextTone;
  /** Small print under the value. */
  caption?: string;
  trailing?: ReactNode;
  /** A control of its own, which may not sit inside the row's. */
  action?: ReactNode;
}

export function ListRow({ onPress, href, action, ...props }: Props) {
  const { title, subtitle, icon, tone, leading, value, valueTone, caption, trailing } = props;
  const padded = useContext(InListCard);
  const style = [styles.row, padded && styles.padded, Boolean(action) && styles.beforeAction];
  const { isSingleColumn } = useScreenSize();
  const detailsAlign = isSingleColumn ? 'left' : 'right';
  const details =
    value || caption || trailing ? (
      <View style={isSingleColumn ? styles.detailsBelow : styles.detailsBeside}>
        {value ? (
          <Text weight="semibold" tone={valueTone} align={detailsAlign} numeric>
            {value}
          </Text>
        ) : null}
        {caption ? (
          <Text variant="small" tone="secondary" align={detailsAlign} numeric>
            {caption}
          </Text>
        ) : null}
        {trailing}
      </View>
    ) : null;
  const content = (
    <>
      {leading ?? (icon && <IconBadge icon={icon} tone={tone} />)}
      <Stack gap="none" grow style={styles.words}>
        <Text weight="semibold">{title}</Text>
        {subtitle ? (
          <Text variant="small" tone="secondary">
            {subtitle}
          </Text>
        ) : null}
        {isSingleColumn && details}
      </Stack>
      {!isSingleColumn && details}
    </>
  );
  return (
    <Row gap="none">
      {onPress || href ? (
        <Touchable onPress={onPress} href={href} style={style}>
          {content}
          {!action && <Icon name="chevron-forward" size={16} tone="muted" />}
        </Touchable>
      ) : (
        <View style={style}>{content}</View>
      )}
      {action ? (
        <Row gap="none" style={padded && styles.action}>
          {action}
        </Row>
      ) : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md, minHeight: layout.touchTarget },
  padded: { minHeight: 56, paddingHorizontal: space.lg, paddingVertical: space.md },
  beforeAction: { paddingRight: space.sm },
  words: { minWidth: 72 },
  detailsBelow: { alignItems: 'flex-start', gap: 2, paddingTop: space.xs },
  detailsBeside: { flexShrink: 1, maxWidth: '50%', alignItems: 'flex-end', gap: 2 },
  action: { paddingRight: space.sm },
});
