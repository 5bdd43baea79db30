import { useLocalSearchParams, usePathname } from 'expo-router';
import { useState, type ComponentType } from 'react';
import { KeyboardAvoidingView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { WebView } from 'react-native-webview';
import * as v from 'valibot';
import { ErrorState, goBack, IconButton, Row, Screen, toast } from '@/components/ui';
import { fileSchema } from '@/domain/data/operation';
import { AppError } from '@/domain/errors/AppError';
import { useTheme } from '@/hooks/useTheme';
import { saveFile } from '@/lib/files';
import { services } from '@/lib/services';

export interface LinkPageProps {
  screen: ComponentType<{ token: string }>;
}

// A web view cannot download, so the page hands its files over for the share sheet.
const saveHandedFile = async (json: string) => saveFile(v.parse(fileSchema, JSON.parse(json)));

/** On a phone, an e-mailed link opens in a web view: the same page that its holder would get in a browser. */
export function LinkPage(_: LinkPageProps) {
  const { colors } = useTheme();
  const { appUrl } = services();
  const { '#': token = '' } = useLocalSearchParams<{ '#'?: string }>();
  const uri = `${appUrl}${usePathname()}#${token}`;
  const [failed, setFailed] = useState(false);

  if (failed) {
    return (
      <Screen title="Leasemoor" back="/">
        <ErrorState error={new AppError('offline')} onRetry={() => setFailed(false)} />
      </Screen>
    );
  }
  return (
    <SafeAreaView style={{ flex: 1, backgroundColor: colors.sidebar }}>
      <Row justify="end">
        <IconButton icon="close" label="Close" color={colors.onNavy} onPress={() => goBack('/')} />
      </Row>
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <WebView
          source={{ uri }}
          originWhitelist={[appUrl]}
          startInLoadingState
          onError={() => setFailed(true)}
          onMessage={({ nativeEvent }) => saveHandedFile(nativeEvent.data).catch(toast.error)}
        />
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}
