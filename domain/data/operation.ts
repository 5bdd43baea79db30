import * as v from 'valibot';

/**
 * Who may call an operation. `public` needs no account, so its handler checks a link's token itself;
 * `signedIn` needs a session; `member` also needs a finished profile; `manager` also needs that role.
 */
export type Access = 'public' | 'signedIn' | 'member' | 'manager';

/** Every function pays its own cold start, so three callables carry all operations. */
export type Callable = 'account' | 'link' | 'documents';

export interface Operation<
  Input extends v.GenericSchema = v.GenericSchema,
  Output extends v.GenericSchema = v.GenericSchema,
  Who extends Access = Access,
> {
  kind: 'operation';
  name: string;
  access: Who;
  /** Calls the AI service, or reads or makes files: it gets more memory and time. */
  heavy?: boolean;
  /** Calls allowed per account or link in an hour. Required of whatever sends mail or push. */
  perHour?: number;
  input: Input;
  output: Output;
}

export type InputOf<Op extends Operation> = v.InferInput<Op['input']>;
export type OutputOf<Op extends Operation> = v.InferOutput<Op['output']>;

export const defineOperation = <
  Input extends v.GenericSchema,
  Output extends v.GenericSchema,
  Who extends Access,
>(
  definition: Omit<Operation<Input, Output, Who>, 'kind'>,
): Operation<Input, Output, Who> => ({ kind: 'operation', ...definition });

/** The output of an operation that answers only by succeeding. */
export const noOutput = v.void();

export function callableFor(operation: Operation): Callable {
  if (operation.heavy) return 'documents';
  return operation.access === 'public' ? 'link' : 'account';
}

/** A file that the server made, such as a PDF or a CSV. */
export const fileSchema = v.object({ name: v.string(), mimeType: v.string(), base64: v.string() });
export type MadeFile = v.InferOutput<typeof fileSchema>;
