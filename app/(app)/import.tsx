import { workspaceScreen } from '@/features/workspaceScreen';

export default workspaceScreen('ImportScreen');
