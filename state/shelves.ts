import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';

/** A value is kept as JSON text: its size is known, and the store cannot freeze an object still in use. */
export const shelvedSchema = v.object({
  key: v.string(),
  json: v.string(),
  savedAt: v.number(),
  /** The last to be dropped. */
  essential: v.optional(v.boolean()),
});
export type Shelved = v.InferOutput<typeof shelvedSchema>;

const MOST_ENTRIES = 300;

function newestThatFit(entries: Shelved[], characters: number) {
  let room = characters;
  const byNeed = [
    ...entries.filter(({ essential }) => essential),
    ...entries.filter(({ essential }) => !essential),
  ];
  return byNeed.slice(0, MOST_ENTRIES).filter(({ key, json }) => {
    const fits = key.length + json.length <= room;
    if (fits) room -= key.length + json.length;
    return fits;
  });
}

/** Values by key, newest first. The oldest make room once the shelf is full. */
const createShelf = (name: string, characters: number) =>
  createSlice({
    name,
    initialState: [] as Shelved[],
    reducers: {
      saved: (entries, { payload }: PayloadAction<Shelved>) =>
        payload.key.length + payload.json.length > characters
          ? entries
          : newestThatFit([payload, ...entries.filter(({ key }) => key !== payload.key)], characters),
      removed: (entries, { payload }: PayloadAction<string>) => entries.filter(({ key }) => key !== payload),
    },
  });

// Android cannot read back a stored value over 2 MB, and escaping can double JSON text.
export const drafts = createShelf('drafts', 400_000);
export const savedReads = createShelf('savedReads', 600_000);
