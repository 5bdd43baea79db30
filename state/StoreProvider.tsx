import { useEffect, type PropsWithChildren } from 'react';
import { Provider } from 'react-redux';
import { PersistGate } from 'redux-persist/integration/react';
import { queryClient } from '@/lib/queryClient';
import { keepReads } from './keepReads';
import { persistor, store } from './store';

/** Shows its children once the stored state has been read. */
export function StoreProvider({ children }: PropsWithChildren) {
  useEffect(() => keepReads(store, queryClient), []);
  return (
    <Provider store={store}>
      <PersistGate persistor={persistor}>{children}</PersistGate>
    </Provider>
  );
}
