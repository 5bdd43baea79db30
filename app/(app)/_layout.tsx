import { SessionGate } from '@/features/account/SessionGate';
import { workspaceScreen } from '@/features/workspaceScreen';

export { CrashScreen as ErrorBoundary } from '@/features/shell/CrashScreen';

const Shell = workspaceScreen('Shell');

export default function SignedInLayout() {
  return (
    <SessionGate>
      <Shell />
    </SessionGate>
  );
}
