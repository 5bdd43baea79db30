import { router, useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import * as v from 'valibot';
import {
  ChoiceField,
  FormFooter,
  SelectField,
  submitWith,
  TextField,
  useSchemaForm,
} from '@/components/forms';
import { Banner, EmptyState, Screen } from '@/components/ui';
import { AppError } from '@/domain/errors/AppError';
import { leases } from '@/domain/leases/records';
import { categoriesFor, CATEGORY_LABELS } from '@/domain/maintenance/categories';
import { newRequest } from '@/domain/maintenance/progress';
import { MOST_PHOTOS, problemSchema, URGENCIES } from '@/domain/maintenance/records';
import { hasManagerLeft } from '@/domain/messages/thread';
import { requiredLine } from '@/domain/values/text';
import { useRecord } from '@/hooks/useRecords';
import { useRequestId } from '@/hooks/useRequestId';
import { useUser } from '@/hooks/useUser';
import { now } from '@/lib/services';
import { useDraft } from '@/state/useDraft';
import { ManagerLeftNotice } from '../messages/ManagerLeftNotice';
import { useTenancyChoice } from '../messages/useTenancyChoice';
import { enqueue, useQueued } from '../offline/queue';
import { PhotoField } from '../photos/PhotoField';
import { CATEGORY_ICONS, URGENCY_WORDS } from './looks';

const formSchema = v.object({ leaseId: requiredLine(200, 'Choose a lease.'), ...problemSchema.entries });
const BLANK = {
  leaseId: '',
  title: '',
  description: '',
  category: null,
  urgency: 'normal' as const,
  photoKeys: [],
};
const URGENCY_OPTIONS = URGENCIES.map((value) => ({ value, ...URGENCY_WORDS[value] }));

export function NewRequestScreen() {
  const params = useLocalSearchParams<{ leaseId?: string; queued?: string }>();
  const user = useUser();
  const { requestId } = useRequestId();
  const { only, none, choices } = useTenancyChoice();
  const refusedItem = useQueued('maintenance').find(({ id }) => id === params.queued);
  const { draft, saveDraft, clearDraft } = useDraft<v.InferInput<typeof formSchema>>(
    `maintenance:${params.queued ?? ''}`,
  );

  const initialValues = { ...BLANK, ...refusedItem?.payload, ...draft };
  const form = useSchemaForm(formSchema, {
    ...initialValues,
    leaseId: params.leaseId || initialValues.leaseId,
  });
  const { control, setValue, subscribe } = form;
  const [leaseId, urgency, photoKeys] = useWatch({ control, name: ['leaseId', 'urgency', 'photoKeys'] });
  const lease = useRecord(leases, leaseId).data ?? only;

  useEffect(
    () => subscribe({ formState: { values: true }, callback: ({ values }) => saveDraft(values) }),
    [subscribe, saveDraft],
  );
  useEffect(() => {
    if (only && leaseId !== only.id) setValue('leaseId', only.id);
  }, [only, leaseId, setValue]);

  const queueRequest = submitWith(form, async ({ leaseId: _, ...problem }) => {
    if (!lease) throw new AppError('offline');
    if (hasManagerLeft(lease)) throw new AppError('manager_left');
    const id = refusedItem?.id ?? requestId;
    const payload = newRequest(problem, lease, { id, requesterId: user.id, now: now() });
    await enqueue({ id, kind: 'maintenance', leaseId: lease.id, summary: problem.title, payload, photoKeys });
    clearDraft();
    router.dismissTo(lease.managerId === user.id ? '/maintenance' : `/maintenance?leaseId=${lease.id}`);
  });

  const screenProps = { title: 'New request', back: '/maintenance', width: 'form' } as const;
  if (only && hasManagerLeft(only)) {
    return (
      <Screen {...screenProps}>
        <ManagerLeftNotice />
      </Screen>
    );
  }
  if (none) {
    return (
      <Screen {...screenProps}>
        <EmptyState
          icon="construct-outline"
          title="No signed lease yet"
          hint="A request belongs to a lease, so one has to be signed first."
        />
      </Screen>
    );
  }

  return (
    <Screen
      {...screenProps}
      subtitle={only?.title}
      offlineNote="Your request will be sent when you reconnect."
      footer={<FormFooter form={form} label="Send request" needsConnection={false} onPress={queueRequest} />}
    >
      {!only && (
        <SelectField
          control={control}
          name="leaseId"
          label="Lease"
          selectedLabel={lease?.title}
          {...choices}
        />
      )}
      <TextField
        control={control}
        name="title"
        label="What is wrong?"
        placeholder="In a few words"
        limit={120}
      />
      <SelectField
        control={control}
        name="category"
        label="Category"
        disabled={!lease}
        options={categoriesFor(lease?.assetType ?? 'other').map((value) => ({
          value,
          label: CATEGORY_LABELS[value],
          icon: CATEGORY_ICONS[value],
        }))}
      />
      <ChoiceField control={control} name="urgency" label="Urgency" options={URGENCY_OPTIONS} />
      {urgency === 'emergency' && (
        <Banner
          tone="warning"
          message="If anyone is in danger, or there is fire or a smell of gas, call the emergency services first."
        />
      )}
      <TextField
        control={control}
        name="description"
        label="Description"
        hint="Where it is, when it began, and when someone can come."
        multiline
        optional
        limit={4000}
      />
      <PhotoField
        label="Photos"
        max={MOST_PHOTOS}
        value={photoKeys}
        onChange={(keys) => setValue('photoKeys', keys)}
      />
    </Screen>
  );
}
