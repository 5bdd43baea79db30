import { Screen } from '@/components/ui';
import { DeleteMyData } from './DeleteMyData';
import { DownloadMyData } from './DownloadMyData';

export function MyDataScreen() {
  return (
    <Screen
      title="Your data"
      back="/settings"
      width="form"
      offlineNote="Connect to download or delete your data."
    >
      <DownloadMyData />
      <DeleteMyData />
    </Screen>
  );
}
