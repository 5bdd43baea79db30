import { toJsonSchema } from '@valibot/to-json-schema';
import type { OpenAI } from 'openai';
import * as v from 'valibot';
import { AppError } from '@/domain/errors/AppError';
import type { AiQuestion, AiService } from './ai';

interface ChatCompletionsSettings {
  baseUrl: string;
  apiKey: string;
  model: string;
  /** Reasoning models accept only `max_completion_tokens`; some local servers read only `max_tokens`. */
  tokenParameter?: 'max_completion_tokens' | 'max_tokens';
  /** Some servers silently cut a prompt that overflows the model's context, so it is refused here. */
  contextTokens?: number;
  deadlineMs?: number;
}

const DEADLINE_MS = 45_000;
const CHARACTERS_PER_TOKEN = 3.5;
const TIMEOUT_STATUSES: unknown[] = [408, 504];

function requestFor<Answer>(question: AiQuestion<Answer>, settings: ChatCompletionsSettings) {
  const { model, tokenParameter = 'max_completion_tokens', contextTokens = Infinity } = settings;
  // Strict mode refuses most keywords beyond the shape, so limits are checked only on the way back.
  const { $schema, ...schema } = toJsonSchema(question.schema, {
    errorMode: 'ignore',
    ignoreActions: ['min_length', 'max_length', 'non_empty'],
  });
  // Some servers enforce the schema without showing it to the model.
  const instructions = `${question.instructions}\n\nReply with JSON that fits this schema:\n${JSON.stringify(schema)}`;
  const promptTokens = (instructions.length + question.input.length) / CHARACTERS_PER_TOKEN;
  if (promptTokens + question.maxTokens > contextTokens) throw new AppError('ai_too_long');
  return {
    model,
    [tokenParameter]: question.maxTokens,
    messages: [
      { role: 'system', content: instructions },
      { role: 'user', content: question.input },
    ],
    response_format: { type: 'json_schema', json_schema: { name: question.name, strict: true, schema } },
  } satisfies OpenAI.ChatCompletionCreateParamsNonStreaming;
}

const replySchema = v.object({
  choices: v.looseTuple([
    v.object({
      finish_reason: v.string(),
      message: v.object({ content: v.nullish(v.string()), refusal: v.nullish(v.string()) }),
    }),
  ]),
});

function answerIn<Answer>(reply: unknown, schema: AiQuestion<Answer>['schema']): Answer {
  if (!v.is(replySchema, reply)) throw new AppError('ai_unusable');
  const [{ finish_reason: ending, message }] = reply.choices;
  if (message.refusal || ending === 'content_filter') throw new AppError('ai_refused');
  const answer = v.safeParse(v.pipe(v.string(), v.parseJson(), schema), message.content);
  if (ending !== 'stop' || !answer.success) throw new AppError('ai_unusable');
  return answer.output;
}

async function complete(
  request: OpenAI.ChatCompletionCreateParamsNonStreaming,
  settings: ChatCompletionsSettings,
) {
  const { OpenAI, APIError } = await import('openai');
  // The client insists on a key, which a local server ignores.
  const client = new OpenAI({ baseURL: settings.baseUrl, apiKey: settings.apiKey || 'none', maxRetries: 0 });
  // The client's own timeout stops counting once the headers arrive.
  const signal = AbortSignal.timeout(settings.deadlineMs ?? DEADLINE_MS);
  try {
    return await client.chat.completions.create(request, { signal });
  } catch (error) {
    const status: unknown = error instanceof APIError ? error.status : undefined;
    if (signal.aborted || TIMEOUT_STATUSES.includes(status)) throw new AppError('timeout');
    if (status === 400 && /context/i.test(String(error))) throw new AppError('ai_too_long');
    // The service's message may quote the user's text, so only the status is logged.
    console.warn('The AI service failed.', { status });
    throw new AppError('ai_unavailable');
  }
}

/** Any service that speaks the chat-completions protocol. */
export const chatCompletionsAi = (settings: ChatCompletionsSettings): AiService => ({
  ask: async (question) =>
    answerIn(await complete(requestFor(question, settings), settings), question.schema),
});
