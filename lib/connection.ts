import NetInfo from '@react-native-community/netinfo';

// Left alone, NetInfo keeps probing a third party's address. The system's own report is enough.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Reports the connection now and at each change. Until the system knows, it counts as online. */
export const watchConnection = (onChange: (online: boolean) => void) =>
  NetInfo.addEventListener(({ isConnected }) => onChange(isConnected !== false));
