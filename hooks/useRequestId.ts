import { randomUUID } from 'expo-crypto';
import { useReducer } from 'react';

const newId = () => randomUUID();

/** One id for as long as a form is open, so a double tap or a retry creates one record. Renew it to create another. */
export function useRequestId() {
  const [requestId, renewRequestId] = useReducer(newId, undefined, newId);
  return { requestId, renewRequestId };
}
