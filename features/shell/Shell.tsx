import { Stack as RouteStack } from 'expo-router';
import { useEffect } from 'react';
import { Provider } from 'react-redux';
import { TabRootContext } from '@/components/navigation/TabRootContext';
import { QueryScreen, Row, Stack } from '@/components/ui';
import { users } from '@/domain/account/records';
import { useRecord } from '@/hooks/useRecords';
import { useScreenSize } from '@/hooks/useScreenSize';
import { useSession } from '@/hooks/useSession';
import { UserContext } from '@/hooks/useUser';
import { registerServiceWorker } from '@/lib/serviceWorker';
import { store } from '@/state/store';
import { RoleSetupScreen } from '../account/RoleSetupScreen';
import { WorkspaceSync } from '../offline/WorkspaceSync';
import { usePurchaseRecovery } from '../plan/usePurchaseRecovery';
import { SUPPORT } from './destinations';
import { RoleGuard } from './RoleGuard';
import { useTools } from './useTools';
import { WorkspaceSidebar } from './WorkspaceSidebar';

function Workspace() {
  const tools = useTools();
  usePurchaseRecovery();
  // Registered only after sign-in, so that signers and applicants do not download the whole app.
  useEffect(() => registerServiceWorker(), []);
  const { isDesktop } = useScreenSize();
  const sidebarHrefs = isDesktop ? [...tools, ...SUPPORT].map(({ href }) => href) : [];
  const isInSidebar = ({ name, params = {} }: { name: string; params?: object }) =>
    sidebarHrefs.includes(`/${name.replace('/index', '')}`) && Object.keys(params).length === 0;

  return (
    <>
      <WorkspaceSync />
      <RoleGuard />
      <Row grow gap="none" align="stretch">
        {isDesktop && <WorkspaceSidebar />}
        <Stack grow>
          <RouteStack
            screenOptions={{ headerShown: false }}
            screenLayout={({ route, children }) => (
              <TabRootContext value={isInSidebar(route)}>{children}</TabRootContext>
            )}
          />
        </Stack>
      </Row>
    </>
  );
}

/** Frames every signed-in screen. An account with no profile yet gets Role setup in its place. */
export function Shell() {
  const profile = useRecord(users, useSession());
  if (profile.data === null) return <RoleSetupScreen />;
  return (
    <TabRootContext value>
      <QueryScreen title="Leasemoor" query={profile}>
        {(user) => (
          <UserContext value={user}>
            <Provider store={store}>
              <Workspace />
            </Provider>
          </UserContext>
        )}
      </QueryScreen>
    </TabRootContext>
  );
}
