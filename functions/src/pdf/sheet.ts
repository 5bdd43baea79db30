export type Paper = 'LETTER' | 'A4';

export interface PdfColumn {
  label: string;
  /** Its share of the width, relative to the other columns. 1 unless given. */
  weight?: number;
  align?: 'right';
}

export interface PdfTable {
  columns: readonly PdfColumn[];
  rows: readonly (readonly string[])[];
  /** Closing rows, in bold under a rule. */
  totals?: readonly (readonly string[])[];
}

export type LabeledValues = readonly (readonly [label: string, value: string])[];

export type PdfPart =
  | { kind: 'heading' | 'text' | 'note'; text: string }
  | { kind: 'facts' | 'figures'; values: LabeledValues }
  | ({ kind: 'table' } & PdfTable);

/** A receipt, statement or report, as plain data. */
export interface PdfSheet {
  title: string;
  subtitle?: string;
  paper: Paper;
  landscape?: boolean;
  /** Printed beside the page number on every page. */
  footer?: string;
  parts: readonly PdfPart[];
}
