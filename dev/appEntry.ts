import Constants from 'expo-constants';
import { connectAuthEmulator } from 'firebase/auth';
import { connectFunctionsEmulator } from 'firebase/functions';
import { Platform } from 'react-native';
import { connectFirebase } from '@/lib/firebase/connectFirebase';
import { startApp } from '@/startApp';
import { addressesOf, portsFrom } from './stack/addresses';
import { deskBilling } from './standIns/appStoreClient';
import { deskClock } from './standIns/deskClock';
import { simulatedPush } from './standIns/devicePush';
import { deskMediaStore } from './standIns/mediaClient';

const servedFrom = new URL(Platform.OS === 'web' ? location.href : `http://${Constants.expoConfig?.hostUri}`);
const { host, ports, projectId, appUrl, deskUrl } = addressesOf(
  servedFrom.hostname,
  portsFrom(Number(servedFrom.port)),
);

const firebase = connectFirebase(
  { projectId, apiKey: 'local' },
  { host: `${host}:${ports.firestore}`, ssl: false },
);
connectAuthEmulator(firebase.auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
connectFunctionsEmulator(firebase.functions, host, ports.functions);

startApp({
  firebase,
  appUrl,
  clock: deskClock(deskUrl),
  media: deskMediaStore(`${deskUrl}/media`),
  billing: deskBilling(deskUrl),
  push: simulatedPush,
});
