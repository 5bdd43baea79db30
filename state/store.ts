import AsyncStorage from '@react-native-async-storage/async-storage';
import { useSelector } from 'react-redux';
import { persistStore } from 'redux-persist';
import { createStore, type AppState } from './createStore';

export const store = createStore(AsyncStorage);
export const persistor = persistStore(store);

export const useStored = useSelector.withTypes<AppState>();
