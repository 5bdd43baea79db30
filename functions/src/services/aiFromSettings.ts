import { chatCompletionsAi } from './aiChatCompletions';
import { requiredSetting, type Settings } from './settings';

export function aiFromSettings(settings: Settings) {
  if (!settings.AI_URL) return null;
  return chatCompletionsAi({
    baseUrl: settings.AI_URL,
    model: requiredSetting(settings, 'AI_MODEL'),
    // A self-hosted server may want no key, but the client insists on one.
    apiKey: settings.AI_API_KEY ?? 'none',
    tokenParameter: settings.AI_TOKEN_PARAMETER === 'max_tokens' ? 'max_tokens' : undefined,
    contextTokens: Number(settings.AI_CONTEXT_TOKENS) || undefined,
  });
}
