import {
  createFakePhone,
  runToCompletion,
  setUpPhoneTimers,
} from '../../support/rendering/fakePhone';

setUpPhoneTimers();

test('rejects a GPU that reports no error but draws a known light field wrongly', async () => {
  const opening = createFakePhone().openRenderer();

  await expect(runToCompletion(opening)).rejects.toMatchObject({
    code: 'unsupportedGpu',
    message: expect.stringContaining('The GPU check rendered 0 instead of 255'),
  });
});
