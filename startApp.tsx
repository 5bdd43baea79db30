import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { keepAppOffline } from '@/lib/offlineApp';
import { provideServices, type AppServices } from '@/lib/services';

// Expo's own entry finds routes only inside the project that it runs in, and dev/ is a project of its own.
const routes = require.context('./app');

const App = () => <ExpoRoot context={routes} />;

export function startApp(services: AppServices) {
  provideServices(services);
  registerRootComponent(App);
  keepAppOffline();
}
