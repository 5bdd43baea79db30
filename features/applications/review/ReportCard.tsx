import { Card, DetailRows, FigureStrip, Text } from '@/components/ui';
import { findingsOf, type Report } from '@/domain/applications/report';
import { useFormat } from '@/hooks/useFormat';

export function ReportCard({ report, reference }: { report: Report; reference: string | null }) {
  const rows = [
    { label: 'Score range', value: report.scoreRange },
    { label: 'What lowered it', value: report.scoreFactors },
    { label: 'Agency', value: report.agency.name },
    { label: 'Report date', value: useFormat().date(report.date) },
    { label: 'Reference', value: reference },
  ];
  return (
    <>
      <FigureStrip figures={findingsOf(report)} />
      <Card>
        {report.summary ? <Text>{report.summary}</Text> : null}
        <DetailRows rows={rows} />
      </Card>
    </>
  );
}
