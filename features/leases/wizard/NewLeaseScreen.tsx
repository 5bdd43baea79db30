import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { Skeleton } from '@/components/ui';
import type { AnswerValues } from '@/domain/drafting/answers';
import { startAnswers } from '@/domain/drafting/startAnswers';
import { knownFacts, type LeasedUnit } from '@/domain/leases/knownFacts';
import { unitTitle } from '@/domain/properties/records';
import { suits, withTemplate } from '@/domain/templates/applyTemplate';
import { templates, type Template } from '@/domain/templates/records';
import { useRecord } from '@/hooks/useRecords';
import { useUser } from '@/hooks/useUser';
import { now } from '@/lib/services';
import { AllowanceNote } from '../../plan/AllowanceNote';
import { TemplatePicker } from '../../templates/TemplatePicker';
import { UnitPicker } from '../UnitPicker';
import { useUnitChoice } from '../useUnitChoice';
import { CreateDraft } from './CreateDraft';
import { PropertyChoices } from './PropertyChoices';
import { RenewalScreen } from './RenewalScreen';
import { Unfinished, unfinishedKey } from './Unfinished';
import { useOnceFresh } from './useOnceFresh';
import { useRememberedFacts } from './useRememberedFacts';
import { useWizard } from './useWizard';
import { Wizard } from './Wizard';
import { WizardFrame } from './WizardFrame';

interface Props {
  draftKey: string;
  leased: LeasedUnit;
  template?: Template;
  remembered?: AnswerValues;
  pickers: ReactNode;
}

function NewLease({ draftKey, leased, template, remembered, pickers }: Props) {
  const { property, unit } = leased;
  const known = startAnswers(knownFacts(leased, useUser(), now()), remembered);
  const origin = { unitId: unit.id, templateId: template?.id };
  const title = unitTitle(property, unit);
  const wizard = useWizard({
    draftKey,
    answers: template ? withTemplate(known, template) : known,
    bookmark: { title, params: { ...origin, propertyId: property.id } },
  });
  return (
    <Wizard
      wizard={wizard}
      lease={{ unitId: unit.id }}
      title="New lease"
      subtitle={title}
      above={{ asset: pickers }}
      finish={<CreateDraft wizard={wizard} {...origin} />}
    />
  );
}

function ChooseAndAnswer({ templateId }: { templateId?: string }) {
  const { query: choices, leased } = useUnitChoice();
  const wanted = useRecord(templates, templateId);
  const remembered = useRememberedFacts(leased);
  const { assetType, currency } = leased?.property ?? {};
  const template =
    wanted.data && assetType && suits(wanted.data.assetType, assetType) ? wanted.data : undefined;
  const draftKey = unfinishedKey(leased?.unit.id, assetType, currency, template?.id);
  const fresh = useOnceFresh(draftKey, [choices, wanted, remembered]);

  const addHref = { pathname: '/properties/new', params: { then: 'lease', templateId } };
  const pickers = (
    <>
      <AllowanceNote meter="generations" />
      <UnitPicker addHref={addHref} />
      {assetType && <TemplatePicker assetType={assetType} chosen={wanted.data} />}
    </>
  );
  if (leased && fresh) {
    return (
      <NewLease
        key={draftKey}
        draftKey={draftKey}
        leased={leased}
        template={template}
        remembered={remembered.data}
        pickers={pickers}
      />
    );
  }
  const needsProperty = choices.data?.hasProperties && !choices.data.property;
  return (
    <WizardFrame title="New lease" page="asset">
      {!leased && <Unfinished />}
      {needsProperty ? <PropertyChoices addHref={addHref} /> : pickers}
      {leased && <Skeleton />}
    </WizardFrame>
  );
}

export function NewLeaseScreen() {
  const { templateId, renews } = useLocalSearchParams<{ templateId?: string; renews?: string }>();
  return renews ? <RenewalScreen leaseId={renews} /> : <ChooseAndAnswer templateId={templateId} />;
}
