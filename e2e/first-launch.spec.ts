import { expect, test } from './support/test';

test('three taps lead from the first launch to recording', async ({
  app,
  page,
}) => {
  await app.launch();

  await app.pressButton('Get started');
  await app.pressButton('Dub it');
  await app.pressButton('Record');

  await expect(page.getByRole('timer')).toContainText(/0:0[1-9] \//);
});
