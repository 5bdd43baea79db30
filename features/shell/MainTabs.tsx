import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { router, Tabs } from 'expo-router';
import { Platform } from 'react-native';
import { enableScreens } from 'react-native-screens';
import { TabBar } from '@/components/navigation/TabBar';
import { TabRootContext } from '@/components/navigation/TabRootContext';
import { useScreenSize } from '@/hooks/useScreenSize';
import { MORE } from './destinations';
import { useTabs } from './useTabs';

// Off by default on the web, where a hidden tab's controls would stay within the keyboard's reach.
if (Platform.OS === 'web') enableScreens();

function RoleTabBar({ state }: BottomTabBarProps) {
  const { tabs, currentHref } = useTabs(state.routes[state.index]?.name ?? '');
  return <TabBar tabs={[...tabs, MORE]} currentHref={currentHref} onOpen={(href) => router.navigate(href)} />;
}

export function MainTabs() {
  const { isDesktop } = useScreenSize();
  return (
    <TabRootContext value>
      <Tabs
        backBehavior="history"
        screenOptions={{ headerShown: false }}
        tabBar={(props) => !isDesktop && <RoleTabBar {...props} />}
      />
    </TabRootContext>
  );
}
