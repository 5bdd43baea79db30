import { useEffect, useState } from 'react';
import * as v from 'valibot';
import { unfinishedFormSchema } from '@/domain/applications/form';
import { saveApplication } from '@/domain/applications/operations';
import { useOnline } from '@/hooks/useOnline';
import { call } from '@/lib/call';

const PAUSE_MS = 800;

/** Saves answers after each pause in typing, so that the link resumes on any device. True once all are saved. */
export function useAutosave(token: string, answers: object) {
  const online = useOnline();
  const current = JSON.stringify(answers);
  const [saved, setSaved] = useState(current);

  useEffect(() => {
    const form = v.safeParse(unfinishedFormSchema, JSON.parse(current));
    if (current === saved || !online || !form.success) return;
    const save = () =>
      call(saveApplication, { token, form: form.output }).then(
        () => current,
        () => saved,
      );
    const pause = setTimeout(() => void save().then(setSaved), PAUSE_MS);
    return () => clearTimeout(pause);
  }, [token, current, saved, online]);

  return current === saved;
}
