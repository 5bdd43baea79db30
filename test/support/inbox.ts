import { pictureOf } from '@/dev/scenarios/pictures';

export const photoFile = (scene, width?) => ({
  name: `${scene}.png`,
  mimeType: 'image/png',
  buffer: pictureOf(scene, width),
});

export async function chooseFiles(page, button, ...files) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: button }).click();
  await (await chooser).setFiles(files);
}

/** The real width of each photo in view: 0 for one that has not been decoded. */
export const photoWidths = (scope) =>
  scope
    .locator('img[alt^="Photo"]:visible')
    .evaluateAll((images) => images.map((image) => image.naturalWidth));

export async function say(page, text) {
  await page.getByRole('textbox', { name: 'Message' }).fill(text);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
}

/** A route handler that lets the server process the request, then fails its response. */
export async function dropResponse(route) {
  await route.fetch();
  await route.fulfill({ status: 503 });
}
