import { Button, Sheet, Text } from '@/components/ui';
import type { InputOf, MadeFile } from '@/domain/data/operation';
import { exportReport, type ReportFilter } from '@/domain/reports/operations';
import { REPORT_TITLES, type ReportKind } from '@/domain/reports/report';
import { call } from '@/lib/call';
import { printFile, saveFile } from '@/lib/files';
import { useUpgrade } from '../plan/useUpgrade';

interface Props {
  kind: ReportKind;
  filter: ReportFilter;
  onClose: () => void;
}

export function ExportSheet({ kind, filter, onClose }: Props) {
  const { withUpgrade, upgradeSheet } = useUpgrade();
  const exporting =
    (format: InputOf<typeof exportReport>['format'], deliver: (file: MadeFile) => Promise<unknown>) =>
    async () => {
      await deliver(await withUpgrade(() => call(exportReport, { ...filter, kind, format })));
      onClose();
    };

  return (
    <Sheet title={`Export ${REPORT_TITLES[kind].toLowerCase()}`} onClose={onClose}>
      <Button
        needsConnection
        icon="document-text-outline"
        label="Export PDF"
        onPress={exporting('pdf', saveFile)}
      />
      <Button
        needsConnection
        variant="secondary"
        icon="grid-outline"
        label="Export CSV"
        onPress={exporting('csv', saveFile)}
      />
      <Button
        needsConnection
        variant="secondary"
        icon="print-outline"
        label="Print"
        onPress={exporting('pdf', printFile)}
      />
      {kind !== 'rentRoll' && (
        <>
          <Text variant="small" tone="secondary">
            For your accountant: a spreadsheet of all the income and expenses behind this report, with memos.
          </Text>
          <Button
            needsConnection
            variant="secondary"
            icon="list-outline"
            label="Export transactions"
            onPress={exporting('transactions', saveFile)}
          />
        </>
      )}
      {upgradeSheet}
    </Sheet>
  );
}
