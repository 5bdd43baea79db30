import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Row, Touchable } from '@/components/ui';
import { layout, radius, space } from '@/constants/tokens';
import { useTheme } from '@/hooks/useTheme';
import { Photo } from './Photo';
import { photoLabel, PhotoViewer } from './PhotoViewer';

interface Props {
  photoKeys: readonly string[];
  size?: number;
  onRemove?: (key: string) => void;
}

/** Thumbnails that open in the viewer. It draws nothing when there are none. */
export function PhotoStrip({ photoKeys, size = 96, onRemove }: Props) {
  const { colors } = useTheme();
  const [viewing, setViewing] = useState<number | null>(null);
  if (photoKeys.length === 0) return null;
  return (
    <Row wrap>
      {photoKeys.map((key, place) => {
        const label = photoLabel(place, photoKeys.length);
        return (
          <View key={key}>
            <Touchable aria-label={`View ${label.toLowerCase()}`} onPress={() => setViewing(place)}>
              <Photo
                photoKey={key}
                label={label}
                style={{ width: size, height: size, borderRadius: radius.md }}
              />
            </Touchable>
            {onRemove && (
              <Touchable
                aria-label={`Remove ${label.toLowerCase()}`}
                onPress={() => onRemove(key)}
                style={styles.remove}
              >
                <View style={[styles.cross, { backgroundColor: colors.sidebar }]}>
                  <Icon name="close" size={16} color={colors.onNavy} />
                </View>
              </Touchable>
            )}
          </View>
        );
      })}
      {viewing !== null && (
        <PhotoViewer photoKeys={photoKeys} first={viewing} onClose={() => setViewing(null)} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  remove: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: layout.touchTarget,
    height: layout.touchTarget,
    padding: space.xs,
    alignItems: 'flex-end',
  },
  cross: { padding: space.xs, borderRadius: radius.round },
});
