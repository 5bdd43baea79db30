import { useMemo } from 'react';
import { drafts } from './shelves';
import { store, useStored } from './store';

/** Form state that outlasts the app, for the signed-in account. It must be plain JSON. */
export function useDraft<Value extends object | string>(key: string) {
  const json = useStored((state) => state.drafts.entries.find((entry) => entry.key === key)?.json);
  const draft = useMemo(() => (json ? (JSON.parse(json) as Value) : undefined), [json]);
  const actions = useMemo(
    () => ({
      saveDraft(value: Value) {
        store.dispatch(drafts.actions.saved({ key, json: JSON.stringify(value), savedAt: Date.now() }));
      },
      clearDraft() {
        store.dispatch(drafts.actions.removed(key));
      },
    }),
    [key],
  );
  return { draft, ...actions };
}
