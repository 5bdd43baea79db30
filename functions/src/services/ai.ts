import type * as v from 'valibot';

export interface AiQuestion<Answer> {
  /** Names the kind of answer, in letters and underscores. */
  name: string;
  instructions: string;
  /** The user's material. It is kept apart from the instructions so that it is read as data. */
  input: string;
  /** `v.strictObject` throughout with nothing optional, as strict structured output requires. */
  schema: v.GenericSchema<unknown, Answer>;
  maxTokens: number;
}

export interface AiService {
  /**
   * Gives a whole answer that fits the schema, or throws `timeout`, `ai_unavailable`, `ai_refused`,
   * `ai_unusable` or `ai_too_long`.
   */
  ask<Answer>(question: AiQuestion<Answer>): Promise<Answer>;
}
