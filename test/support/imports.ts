import { pickOption } from './fields';
import { chooseFiles } from './inbox';

export const chooseRentRoll = (page, text: string) =>
  chooseFiles(page, 'Choose a CSV file', {
    name: 'Rent roll.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(text),
  });

/** Goes from the import screen's first step to the preview of `text`, with the matched columns and Texas. */
export async function previewRentRoll(page, text: string) {
  await chooseRentRoll(page, text);
  await page.getByRole('button', { name: 'Continue' }).click();
  await pickOption(page, 'State', 'Texas');
  await page.getByRole('button', { name: 'Preview' }).click();
}
