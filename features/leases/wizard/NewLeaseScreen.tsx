import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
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
import { RenewalScreen } from './RenewalScreen';
import { Unfinished, unfinishedKey } from './Unfinished';
import { useWizard } from './useWizard';
import { Wizard } from './Wizard';
import { WizardFrame } from './WizardFrame';

interface Props {
  draftKey: string;
  leased: LeasedUnit;
  template?: Template;
  pickers: ReactNode;
}

function NewLease({ draftKey, leased, template, pickers }: Props) {
  const { property, unit } = leased;
  const known = startAnswers(knownFacts(leased, useUser(), now()));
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
      title="New lease"
      subtitle={title}
      above={{ asset: pickers }}
      finish={<CreateDraft wizard={wizard} {...origin} />}
    />
  );
}

function ChooseAndAnswer({ templateId }: { templateId?: string }) {
  const { leased } = useUnitChoice();
  const { data: wanted, isLoading } = useRecord(templates, templateId);
  const pickers = (
    <>
      <AllowanceNote meter="generations" />
      <UnitPicker addHref={{ pathname: '/properties/new', params: { then: 'lease', templateId } }} />
      {leased && <TemplatePicker assetType={leased.property.assetType} chosen={wanted} />}
    </>
  );
  if (!leased || isLoading) {
    return (
      <WizardFrame title="New lease" page="asset">
        {pickers}
        <Unfinished />
      </WizardFrame>
    );
  }
  const template = wanted && suits(wanted.assetType, leased.property.assetType) ? wanted : undefined;
  const draftKey = unfinishedKey(
    leased.unit.id,
    leased.property.assetType,
    leased.property.currency,
    template?.id,
  );
  return (
    <NewLease key={draftKey} draftKey={draftKey} leased={leased} template={template} pickers={pickers} />
  );
}

export function NewLeaseScreen() {
  const { templateId, renews } = useLocalSearchParams<{ templateId?: string; renews?: string }>();
  return renews ? <RenewalScreen leaseId={renews} /> : <ChooseAndAnswer templateId={templateId} />;
}
