import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';

export const MOST_QUEUED = 200;

export const queuedSchema = v.object({
  /** Made on the device and used as the record's or request's id, so a repeat creates nothing. */
  id: v.string(),
  kind: v.picklist(['message', 'maintenance', 'payment']),
  leaseId: v.string(),
  /** How the item is named in the list of unsent things. */
  summary: v.string(),
  payload: v.unknown(),
  /** Photos waiting on the device, which are stored before the item is sent. */
  photoKeys: v.array(v.string()),
  queuedAt: v.string(),
  /** Why the server would not take it. Such an item waits for the user and holds up nothing. */
  refusal: v.nullable(v.string()),
});
export type Queued = v.InferOutput<typeof queuedSchema>;

export const outbox = createSlice({
  name: 'outbox',
  initialState: [] as Queued[],
  reducers: {
    queued(items, { payload }: PayloadAction<Queued>) {
      const place = items.findIndex(({ id }) => id === payload.id);
      items[place < 0 ? items.length : place] = payload;
    },
    refusalChanged: (items, { payload }: PayloadAction<Pick<Queued, 'id' | 'refusal'>>) =>
      items.map((item) => (item.id === payload.id ? { ...item, ...payload } : item)),
    removed: (items, { payload }: PayloadAction<string>) => items.filter(({ id }) => id !== payload),
  },
});
