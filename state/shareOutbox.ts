import type { Middleware } from '@reduxjs/toolkit';

/** A phone runs one copy of the app, so there is nobody to share the outbox with. */
export const shareOutbox: Middleware = () => (next) => next;
