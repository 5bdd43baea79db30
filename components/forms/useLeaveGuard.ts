import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { Platform } from 'react-native';
import { confirmDiscard } from '../ui/overlayStore';

const askBeforeUnload = (event: Event) => event.preventDefault();

/** Asks before a screen with unsaved changes is left. The function it returns leaves without asking. */
export function useLeaveGuard(unsaved: boolean) {
  const navigation = useNavigation();
  const allowed = useRef(false);

  usePreventRemove(unsaved, async ({ data }) => {
    if (allowed.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  useEffect(() => {
    if (!unsaved || Platform.OS !== 'web') return;
    window.addEventListener('beforeunload', askBeforeUnload);
    return () => window.removeEventListener('beforeunload', askBeforeUnload);
  }, [unsaved]);

  return (navigate: () => void) => {
    allowed.current = true;
    navigate();
  };
}
