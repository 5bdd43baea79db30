import type { MadeFile } from '@/domain/data/operation';
import { placeOf } from '@/domain/places/place';
import { tablesAsCsv } from '@/domain/reports/csv';
import * as operations from '@/domain/reports/operations';
import { REPORT_TITLES, type ReportKind, type ReportTable } from '@/domain/reports/report';
import { formatDate, formatInstant } from '@/domain/values/dates';
import { handle } from '../core/job';
import { makePdf, pdfFile } from '../pdf/makePdf';
import { requirePro } from '../plan/gates';
import { loadRentRoll } from './loadRentRoll';
import { loadReport } from './loadReport';
import { loadTransactions } from './loadTransactions';
import { reportParts } from './reportParts';
import { scopeOf, type Scope } from './scope';

const fileName = (title: string, { range }: Scope) => `${title} ${range.from} to ${range.to}`;

const csvFile = (title: string, tables: ReportTable[], scope: Scope): MadeFile => ({
  name: `${fileName(title, scope)}.csv`,
  mimeType: 'text/csv',
  base64: Buffer.from(tablesAsCsv(tables, scope.where.currency)).toString('base64'),
});

async function wholeReport(kind: ReportKind, scope: Scope) {
  if (kind !== 'rentRoll') return loadReport(kind, scope);
  const [summary, units] = await Promise.all([
    loadReport(kind, scope),
    scope.store.list(scope.propertiesQuery).then((properties) => loadRentRoll(scope, properties)),
  ]);
  return { ...summary, tables: [units, ...summary.tables] };
}

export const exportReport = handle(operations.exportReport, async ({ kind, format, ...filter }, context) => {
  const scope = await scopeOf(filter, context);
  await requirePro(context, 'export');
  if (format === 'transactions') return csvFile('Transactions', [await loadTransactions(scope)], scope);

  const title = REPORT_TITLES[kind];
  const report = await wholeReport(kind, scope);
  if (format === 'csv') return csvFile(title, report.tables, scope);

  const { locale, paper } = placeOf(context.user.country);
  const pdf = await makePdf({
    title,
    subtitle: `${scope.name} · ${formatDate(filter.range.from, locale)} to ${formatDate(filter.range.to, locale)} · ${filter.currency}`,
    paper,
    landscape: kind === 'rentRoll',
    footer: `Prepared ${formatInstant(context.now, 'UTC', locale)}`,
    parts: reportParts(report, filter.currency, locale),
  });
  return pdfFile(fileName(title, scope), pdf);
});
