import * as v from 'valibot';
import { mediaKeySchema } from '../media/mediaStore';

/** The pictures that a record holds, in fields such as `imageKey` and `photoKeys`. */
export const mediaKeysIn = (record: object): string[] =>
  Object.entries(record)
    .flatMap(([field, value]: [string, unknown]) => (/Keys?$/.test(field) ? value : []))
    .filter((key) => v.is(mediaKeySchema, key));
