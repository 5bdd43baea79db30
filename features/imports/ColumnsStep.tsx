import { useState } from 'react';
import { OptionSheet } from '@/components/forms';
import {
  Badge,
  Banner,
  Button,
  ButtonRow,
  Heading,
  ListCard,
  ListRow,
  Screen,
  Stack,
  Text,
  type Option,
} from '@/components/ui';
import {
  assignColumn,
  FIELDS,
  getColumnField,
  getFieldLabel,
  type ColumnMap,
  type Field,
} from '@/domain/imports/columns';
import type { Sheet } from '@/domain/imports/sheet';
import type { RollFile } from './FileStep';
import { IMPORT_PAGE, StepProgress } from './StepProgress';

const MAX_EXAMPLE_LENGTH = 60;
const UNMAPPED_LABEL = 'Not imported';
const FIELD_OPTIONS: Option<Field | null>[] = [
  { value: null, label: UNMAPPED_LABEL },
  ...FIELDS.map((field) => ({ value: field, label: getFieldLabel(field) })),
];

/** Lists the non-empty columns, each with its first value. Rows with a single cell are captions, not data. */
function listSheetColumns({ headings, rows }: Sheet) {
  const dataRows = rows.filter(({ cells }) => cells.filter(Boolean).length > 1);
  return headings.flatMap((heading, index) => {
    const example = dataRows.find(({ cells }) => cells[index])?.cells[index]?.slice(0, MAX_EXAMPLE_LENGTH);
    return example
      ? { index, title: heading.slice(0, MAX_EXAMPLE_LENGTH) || `Column ${index + 1}`, example }
      : [];
  });
}

function getMappingWarning({ tenant, lastName, rent }: ColumnMap) {
  if (tenant === undefined && lastName === undefined)
    return 'No column is matched to Tenant, so no leases will be added, only vacant units.';
  return rent === undefined ? 'No column is matched to Rent, and every lease needs one.' : null;
}

interface Props {
  file: RollFile;
  columns: ColumnMap;
  onChange: (columns: ColumnMap) => void;
  onBack: () => void;
  onNext: () => void;
}

export function ColumnsStep({ file, columns, onChange, onBack, onNext }: Props) {
  const [editedColumn, setEditedColumn] = useState<{ index: number; title: string } | null>(null);
  const warning = getMappingWarning(columns);
  return (
    <Screen
      {...IMPORT_PAGE}
      subtitle={file.name}
      onBack={onBack}
      top={<StepProgress step="Columns" />}
      footer={
        <ButtonRow>
          <Button label="Continue" onPress={onNext} />
        </ButtonRow>
      }
    >
      <Stack gap="xs">
        <Heading variant="title">Are the columns right?</Heading>
        <Text tone="secondary">We matched them by name. Tap one to change what it holds.</Text>
      </Stack>
      {warning && <Banner tone="warning" message={warning} />}
      <ListCard label="Columns">
        {listSheetColumns(file.sheet).map((column) => {
          const field = getColumnField(columns, column.index);
          return (
            <ListRow
              key={column.index}
              title={column.title}
              subtitle={column.example}
              trailing={
                field ? (
                  <Badge label={getFieldLabel(field)} tone="success" />
                ) : (
                  <Badge label={UNMAPPED_LABEL} />
                )
              }
              onPress={() => setEditedColumn(column)}
            />
          );
        })}
      </ListCard>
      {editedColumn && (
        <OptionSheet
          title={`What is in “${editedColumn.title}”?`}
          options={FIELD_OPTIONS}
          value={getColumnField(columns, editedColumn.index)}
          onChange={(field) => onChange(assignColumn(columns, editedColumn.index, field))}
          onClose={() => setEditedColumn(null)}
        />
      )}
    </Screen>
  );
}
