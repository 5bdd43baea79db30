import { useQuery } from '@tanstack/react-query';
import { Image, StyleSheet, type ImageResizeMode, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, Stack, Text } from '@/components/ui';
import { useOnline } from '@/hooks/useOnline';
import { useTheme } from '@/hooks/useTheme';
import { devicePhotos } from '@/lib/photos/devicePhotos';
import { services } from '@/lib/services';

async function uriOf(key: string) {
  const held = await devicePhotos.uri(key);
  if (held) return held;
  const bytes = await services().media?.get(key);
  if (bytes) await devicePhotos.put(key, bytes);
  return devicePhotos.uri(key);
}

interface Props {
  photoKey: string;
  label: string;
  resizeMode?: ImageResizeMode;
  style: StyleProp<ViewStyle>;
}

/** An image from this device or, failing that, from the media store. */
export function Photo({ photoKey, label, resizeMode = 'cover', style }: Props) {
  const { colors } = useTheme();
  const online = useOnline();
  const { data: uri, isPending } = useQuery({
    queryKey: ['device', 'photo', photoKey],
    queryFn: () => uriOf(photoKey),
    networkMode: 'always',
    refetchOnReconnect: true,
    staleTime: ({ state }) => (state.data ? 'static' : 0),
  });
  return (
    <Stack
      gap="xs"
      align="center"
      justify="center"
      aria-busy={isPending}
      style={[styles.frame, !uri && { backgroundColor: colors.surface }, style]}
    >
      {uri ? (
        <Image source={{ uri }} aria-label={label} resizeMode={resizeMode} style={StyleSheet.absoluteFill} />
      ) : (
        <Icon name={online ? 'image-outline' : 'cloud-offline-outline'} tone="secondary" />
      )}
      {!uri && !isPending && (
        <Text variant="caption" tone="secondary" align="center">
          Unavailable
        </Text>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ frame: { overflow: 'hidden' } });
