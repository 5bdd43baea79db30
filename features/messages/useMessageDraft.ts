import { useDraft } from '@/state/useDraft';

/** Text and photo are kept apart, since a photo arrives while the user may still be typing. */
export function useMessageDraft(leaseId: string) {
  const text = useDraft<string>(`message:${leaseId}`);
  const photo = useDraft<string>(`messagePhoto:${leaseId}`);
  return {
    body: text.draft ?? '',
    imageKey: photo.draft ?? null,
    setBody: (body: string) => (body ? text.saveDraft(body) : text.clearDraft()),
    setImageKey: (key?: string | null) => (key ? photo.saveDraft(key) : photo.clearDraft()),
  };
}
