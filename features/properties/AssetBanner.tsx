import { StyleSheet, View } from 'react-native';
import { Icon, Row, Stack, Text } from '@/components/ui';
import { assetColors } from '@/constants/colors';
import { radius } from '@/constants/tokens';
import type { AssetType } from '@/domain/assets/assetType';
import { useTheme } from '@/hooks/useTheme';
import { ASSET_ICONS } from './assetIcons';

interface Props {
  assetType: AssetType;
  title: string;
  subtitle: string;
}

/** The top of a card, in the asset type's own colour. */
export function AssetBanner({ assetType, title, subtitle }: Props) {
  const { colors } = useTheme();
  return (
    <Row gap="md" padding="lg" style={[styles.banner, { backgroundColor: assetColors[assetType] }]}>
      <View style={styles.watermark}>
        <Icon name={ASSET_ICONS[assetType]} size={96} color={colors.navyHighlight} />
      </View>
      <Stack padding="sm" style={{ borderRadius: radius.md, backgroundColor: colors.navyHighlight }}>
        <Icon name={ASSET_ICONS[assetType]} size={24} color={colors.onNavy} />
      </Stack>
      <Stack gap="none" grow>
        <Text variant="subheading" weight="bold" color={colors.onNavy} numberOfLines={2}>
          {title}
        </Text>
        <Text variant="small" color={colors.onNavy} numberOfLines={1}>
          {subtitle}
        </Text>
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexGrow: 1,
    margin: -1,
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
    overflow: 'hidden',
  },
  watermark: { position: 'absolute', right: 8, bottom: -20 },
});
