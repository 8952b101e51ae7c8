import { setUpApp } from './setUpApp';

const ARABIC_LETTER = /\p{Script=Arabic}/u;

const { openApp, openImportedPhoto } = setUpApp();

test('check 11: choosing Arabic translates the app and lays it out from right to left', async () => {
  const app = await openApp();
  const { page } = app;
  await app.pressButton('titles.settings');
  await app.pressText('titles.language');

  await page.getByRole('radio', { name: 'العربية' }).click();

  await page.getByRole('heading', { name: ARABIC_LETTER }).waitFor();
  const rowLabel = await page.getByText('Deutsch').boundingBox();
  expect(rowLabel.x).toBeGreaterThan(page.viewportSize().width / 2);
});

test('in Arabic the thumb of a slider at its maximum is on the left', async () => {
  const app = await openImportedPhoto({ language: 'ar' });

  // The thumb lies between the two halves of the track.
  const thumb = app.page.getByTestId('aperture-slider').locator('> div').nth(1);
  expect((await thumb.boundingBox()).x).toBeLessThan(app.page.viewportSize().width / 2);
});
