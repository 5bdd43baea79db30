import { isAnyOf, type Middleware } from '@reduxjs/toolkit';
import type { Owned } from './account';
import { outbox } from './outbox';

const changesOutbox = isAnyOf(...Object.values(outbox.actions));

/** Tabs write to one storage, so each must hear what the others queue or it would overwrite that. */
export const shareOutbox: Middleware<object, { outbox: Owned<unknown> }> = (store) => (next) => {
  const tabs = new BroadcastChannel('leasemoor.outbox');
  const owner = () => store.getState().outbox.accountId;
  tabs.onmessage = ({ data }: MessageEvent<{ accountId: string; action: unknown }>) => {
    if (data.accountId === owner()) next(data.action);
  };
  return (action) => {
    if (changesOutbox(action)) tabs.postMessage({ accountId: owner(), action });
    return next(action);
  };
};
