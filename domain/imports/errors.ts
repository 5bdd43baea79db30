import type { ErrorWords } from '../errors/words';

export const importsErrors = {
  roll_too_large: 'That file is over 5 MB. Split it, and import each part.',
  roll_too_long: 'That file has more than 5,000 rows. Split it, and import each part.',
  roll_too_wide: 'That file has more than 200 columns. Remove those you do not need.',
  roll_not_csv: 'That file is not UTF-8 text. In your spreadsheet choose Save As, then “CSV UTF-8”.',
  roll_empty: 'That file has no table in it. It needs a row of column headings, then a row for each unit.',
  roll_open_quote: ({ row }) =>
    `Row ${row} has a quotation mark that is never closed, so the rest cannot be read.`,
  roll_currency: ({ currency }) =>
    `This property is already kept in ${currency}, and the row is in another currency.`,
} satisfies ErrorWords;
