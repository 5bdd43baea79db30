import { useLocalSearchParams } from 'expo-router';
import { Banner, Button, ButtonRow, goBack, toast } from '@/components/ui';
import { obstaclesOf } from '@/domain/drafting/findings';
import { STEPS } from '@/domain/drafting/question';
import { messageOf } from '@/domain/errors/AppError';
import { changeAnswers } from '@/domain/leases/operations';
import { finished } from '@/domain/leases/finished';
import { useOperation } from '@/hooks/useOperation';
import { EditableLease, type Editable } from '../EditableLease';
import { useWizard } from './useWizard';
import { Wizard } from './Wizard';

function ChangeAnswers({ lease, version, drafting }: Editable) {
  const { step } = useLocalSearchParams<{ step?: string }>();
  const page = STEPS.find((known) => known === step) ?? 'summary';
  const wizard = useWizard({
    draftKey: `answers:${lease.id}`,
    answers: drafting.answers,
    page,
    reviewed: true,
  });
  const { mutate, error, isPending } = useOperation(changeAnswers);

  function leave({ versionId }: { versionId: string }) {
    wizard.forget();
    toast.success(
      versionId === version.id ? 'The lease’s text is unchanged' : `Saved as v${version.number + 1}`,
    );
    goBack(`/leases/${lease.id}`);
  }

  const finish = (
    <>
      {error && <Banner tone="danger" message={messageOf(error)} />}
      <ButtonRow>
        <Button
          needsConnection
          label="Save changes"
          busy={isPending}
          disabled={obstaclesOf(wizard.answers).length > 0}
          onPress={() =>
            mutate({ versionId: version.id, answers: finished(wizard.answers) }, { onSuccess: leave })
          }
        />
      </ButtonRow>
    </>
  );
  const unsaved = wizard.isSaved && (
    <Banner
      tone="gold"
      icon="create-outline"
      title="Not saved yet"
      message="Saving makes a new version and keeps the wording that you edited."
    />
  );
  return (
    <Wizard
      wizard={wizard}
      lease={lease}
      title="Change answers"
      subtitle={lease.title}
      above={{ summary: unsaved }}
      finish={finish}
    />
  );
}

export const AnswersScreen = () => (
  <EditableLease title="Change answers">{(editable) => <ChangeAnswers {...editable} />}</EditableLease>
);
