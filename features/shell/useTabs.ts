import { useUser } from '@/hooks/useUser';
import { DESTINATIONS } from './destinations';

export const useTabs = () => DESTINATIONS[useUser().role].tabs;
