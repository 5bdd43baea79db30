import { combineReducers, configureStore, type Reducer } from '@reduxjs/toolkit';
import { persistReducer, type Storage } from 'redux-persist';
import * as v from 'valibot';
import { ownedByAccount, type Owned } from './account';
import { outbox, queuedSchema } from './outbox';
import { shareOutbox } from './shareOutbox';
import { drafts, savedReads, shelvedSchema } from './shelves';

const FORMAT_VERSION = 1;

/** Each part is stored under its own key, so typing a draft does not rewrite the saved lists. */
export function createStore(storage: Storage) {
  const stored = <State extends object>(
    key: string,
    schema: v.GenericSchema<State>,
    reduce: Reducer<State>,
  ) =>
    persistReducer(
      {
        key,
        keyPrefix: 'leasemoor.',
        version: FORMAT_VERSION,
        storage,
        // By default a slow read is abandoned, and the empty state then overwrites what was stored.
        timeout: 0,
        throttle: key === savedReads.name ? 100 : 0,
        migrate: (state) =>
          Promise.resolve(
            state?._persist.version === FORMAT_VERSION && v.is(schema, state) ? state : undefined,
          ),
      },
      reduce,
    );

  const owned = <Entry>(slice: { name: string; reducer: Reducer<Entry[]> }, entry: v.GenericSchema<Entry>) =>
    stored<Owned<Entry>>(
      slice.name,
      v.object({ accountId: v.nullable(v.string()), entries: v.array(entry) }),
      ownedByAccount(slice.reducer),
    );

  return configureStore({
    reducer: combineReducers({
      drafts: owned(drafts, shelvedSchema),
      savedReads: owned(savedReads, shelvedSchema),
      outbox: owned(outbox, queuedSchema),
    }),
    // redux-persist's own actions carry functions.
    middleware: (defaults) => defaults({ serializableCheck: false }).concat(shareOutbox),
    devTools: false,
  });
}

export type AppStore = ReturnType<typeof createStore>;
export type AppState = ReturnType<AppStore['getState']>;
