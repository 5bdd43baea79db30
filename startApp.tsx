import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { keepAppOffline } from '@/lib/offlineApp';
import { provideServices, type AppServices } from '@/lib/services';
import { routeContext } from './routes';

const App = () => <ExpoRoot context={routeContext} />;

export function startApp(services: AppServices) {
  provideServices(services);
  registerRootComponent(App);
  keepAppOffline();
}
