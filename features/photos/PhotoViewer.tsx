import { useState } from 'react';
import { Modal, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton, Row, Stack, Text } from '@/components/ui';
import { useTheme } from '@/hooks/useTheme';
import { Photo } from './Photo';

const ZOOM = 2.5;

export const photoLabel = (place: number, count: number) =>
  count > 1 ? `Photo ${place + 1} of ${count}` : 'Photo';

interface Props {
  photoKeys: readonly string[];
  first: number;
  onClose: () => void;
}

export function PhotoViewer({ photoKeys, first, onClose }: Props) {
  const { colors } = useTheme();
  const { top, bottom } = useSafeAreaInsets();
  const [place, setPlace] = useState(first);
  const [scale, setScale] = useState(1);
  const [stage, setStage] = useState({ width: 0, height: 0 });
  const count = photoKeys.length;
  const label = photoLabel(place, count);
  const look = { color: colors.onNavy, fill: colors.navyHighlight };

  function move(by: number) {
    setPlace((place + by + count) % count);
    setScale(1);
  }

  return (
    <Modal aria-label="Photo viewer" statusBarTranslucent onRequestClose={onClose}>
      <Stack
        grow
        gap="none"
        style={{ backgroundColor: colors.sidebar, paddingTop: top, paddingBottom: bottom }}
      >
        <Row padding="md">
          <Text variant="subheading" color={colors.onNavy} aria-live="polite" grow>
            {label}
          </Text>
          <IconButton {...look} icon="close" label="Close" onPress={onClose} />
        </Row>
        <ScrollView
          tabIndex={0}
          style={styles.stage}
          onLayout={({ nativeEvent }) => setStage(nativeEvent.layout)}
        >
          <ScrollView horizontal tabIndex={0}>
            <Photo
              photoKey={photoKeys[place] ?? ''}
              label={label}
              resizeMode="contain"
              style={{ width: stage.width * scale, height: stage.height * scale }}
            />
          </ScrollView>
        </ScrollView>
        <Row padding="md" gap="xl" justify="center">
          {count > 1 && (
            <IconButton {...look} icon="chevron-back" label="Previous photo" onPress={() => move(-1)} />
          )}
          <IconButton
            {...look}
            icon={scale > 1 ? 'contract-outline' : 'expand-outline'}
            label={scale > 1 ? 'Zoom out' : 'Zoom in'}
            onPress={() => setScale(scale > 1 ? 1 : ZOOM)}
          />
          {count > 1 && (
            <IconButton {...look} icon="chevron-forward" label="Next photo" onPress={() => move(1)} />
          )}
        </Row>
      </Stack>
    </Modal>
  );
}

const styles = StyleSheet.create({ stage: { flex: 1 } });
