import { useState } from 'react';
import { useLeaveGuard } from '@/components/forms';
import { toast } from '@/components/ui';
import { matchColumns, type ColumnMap } from '@/domain/imports/columns';
import { findOmissions, type Omissions } from '@/domain/imports/omissions';
import { readRentRoll, type RentRoll } from '@/domain/imports/readRentRoll';
import { useFormat } from '@/hooks/useFormat';
import { ColumnsStep } from './ColumnsStep';
import { DetailsStep } from './DetailsStep';
import { FileStep, type RollFile } from './FileStep';
import { PreviewStep } from './PreviewStep';
import { useDetailsForm, type ImportDetails } from './useDetailsForm';

type ImportState =
  | { step: 'file' }
  | { step: 'columns'; file: RollFile }
  | { step: 'details'; file: RollFile; omissions: Omissions }
  | { step: 'preview'; file: RollFile; roll: RentRoll; details: ImportDetails };

export function ImportScreen() {
  const { locale } = useFormat();
  const [state, setState] = useState<ImportState>({ step: 'file' });
  const [columns, setColumns] = useState<ColumnMap>({});
  const form = useDetailsForm();
  useLeaveGuard(state.step === 'columns' || state.step === 'details');

  function openFile(file: RollFile) {
    // These three values describe the previous file. The others carry over.
    form.reset({ ...form.getValues(), dateOrder: null, propertyName: '', startDate: null });
    setColumns(matchColumns(file.sheet.headings));
    setState({ step: 'columns', file });
  }

  if (state.step === 'file') return <FileStep onRead={openFile} />;

  const { file } = state;
  const showFileStep = () => setState({ step: 'file' });
  const showColumns = () => setState({ step: 'columns', file });
  const showPreview = (details: ImportDetails) =>
    setState({
      step: 'preview',
      file,
      details,
      roll: readRentRoll(file.sheet, columns, { ...details, locale }),
    });

  function showDetails() {
    try {
      setState({ step: 'details', file, omissions: findOmissions(file.sheet, columns) });
    } catch (error) {
      // The row limit counts unit rows, so it can be checked only after the columns are mapped.
      toast.error(error);
    }
  }

  if (state.step === 'columns')
    return (
      <ColumnsStep
        file={file}
        columns={columns}
        onChange={setColumns}
        onBack={showFileStep}
        onNext={showDetails}
      />
    );
  if (state.step === 'details')
    return (
      <DetailsStep
        fileName={file.name}
        omissions={state.omissions}
        form={form}
        onBack={showColumns}
        onNext={showPreview}
      />
    );
  return (
    <PreviewStep
      fileName={file.name}
      roll={state.roll}
      choices={state.details}
      onBack={showDetails}
      onRestart={showFileStep}
    />
  );
}
