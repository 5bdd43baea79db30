import { useState } from 'react';
import { Platform } from 'react-native';
import type { IconName } from '@/components/ui';
import { messageOf } from '@/domain/errors/AppError';
import { useUser } from '@/hooks/useUser';
import { pickPhotos, type PhotoSource } from '@/lib/photos/pickPhotos';
import { services } from '@/lib/services';

// A browser's own file dialog offers the camera where there is one.
const SOURCES: { source: PhotoSource; label: string; icon: IconName }[] = [
  ...(Platform.OS === 'web'
    ? []
    : [{ source: 'camera', label: 'Take photo', icon: 'camera-outline' } as const]),
  { source: 'library', label: 'Add photo', icon: 'image-outline' },
];

/** The ways to attach up to `room` photos: none in a build without a media store. */
export function usePhotoActions(room: number, onPicked: (keys: string[]) => void) {
  const user = useUser();
  const [problem, setProblem] = useState<string>();

  async function pick(source: PhotoSource) {
    const picked = await pickPhotos(source, user.id, room);
    setProblem(picked.problem ? messageOf(picked.problem) : undefined);
    if (picked.keys.length > 0) onPicked(picked.keys);
  }

  const offered = services().media && room > 0 ? SOURCES : [];
  return {
    actions: offered.map(({ source, ...look }) => ({ ...look, onPress: () => pick(source) })),
    problem,
  };
}
