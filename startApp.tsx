import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { useEffect, useState } from 'react';
import { loadWorkspace } from '@/features/workspaceScreen';
import { loadFirestore } from '@/lib/records';
import { provideServices, type AppServices } from '@/lib/services';
import { restoreSession, sessionUid } from '@/lib/session';
import { loadPreferences } from '@/state/preferences';
import { routeContext } from './routes';

// Rejections are ignored here because the screen that needs a failed chunk retries it and shows the error.
async function restoreState() {
  await Promise.allSettled([restoreSession(), loadPreferences()]);
  if (sessionUid.get()) await Promise.allSettled([loadWorkspace(), loadFirestore()]);
}

/** The router rewrites the URL when a nested navigator mounts late, so it waits until all can mount at once. */
function App() {
  const [isRestored, setIsRestored] = useState(false);
  useEffect(() => {
    void restoreState().then(() => setIsRestored(true));
  }, []);
  return isRestored ? <ExpoRoot context={routeContext} /> : null;
}

export function startApp(services: AppServices) {
  provideServices(services);
  registerRootComponent(App);
}
