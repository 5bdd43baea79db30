import { createAction, type Reducer } from '@reduxjs/toolkit';

/** Someone signed in. Whatever another account left on this device goes. */
export const accountOpened = createAction<string>('account/opened');
/** The user signed out on purpose. A session that merely lapsed keeps its unsent work. */
export const accountClosed = createAction('account/closed');

export interface Owned<Entry> {
  accountId: string | null;
  entries: Entry[];
}

/** Each list is stored with its owner's id, so an interrupted write cannot hand it to the next account. */
export function ownedByAccount<Entry>(reduce: Reducer<Entry[]>): Reducer<Owned<Entry>> {
  return (state = { accountId: null, entries: [] }, action) => {
    if (accountClosed.match(action)) return { accountId: null, entries: [] };
    if (accountOpened.match(action) && action.payload !== state.accountId) {
      return { accountId: action.payload, entries: [] };
    }
    const entries = reduce(state.entries, action);
    return entries === state.entries ? state : { ...state, entries };
  };
}
