import { createDefaultEdit } from '../../models/edit';
import { createAutosave } from '../../workflows/autosave';
import { loadEdit } from '../../workflows/loadEdit';
import { createTestServices } from '../support/createTestServices';
import { flushPromises } from '../support/flushPromises';
import { importRollPhotos } from '../support/library';

let services;
let photo;
let autosave;
const handleError = jest.fn();

async function loadFocus() {
  await flushPromises();
  return (await loadEdit(services, photo.id))?.focus;
}

beforeEach(async () => {
  services = await createTestServices();
  [photo] = await importRollPhotos(services, 1);
  jest.useFakeTimers({ doNotFake: ['setImmediate'] });
  autosave = createAutosave(services, photo.id, handleError);
});

afterEach(() => jest.useRealTimers());

test('saves during a drag that does not pause', async () => {
  for (const focus of [0.1, 0.2, 0.3, 0.4]) {
    autosave.scheduleSave(createDefaultEdit(focus));
    jest.advanceTimersByTime(100);
  }

  expect(await loadFocus()).toBe(0.4);
});

test('saves at once when the app is suspended', async () => {
  autosave.scheduleSave(createDefaultEdit(0.3));

  services.appState.setActive(false);

  expect(await loadFocus()).toBe(0.3);
});

test('reports a failed save and repeats it on close', async () => {
  const error = new Error('database or disk is full');
  jest.spyOn(services.database, 'write').mockRejectedValueOnce(error);
  autosave.scheduleSave(createDefaultEdit(0.3));
  await jest.runAllTimersAsync();

  await autosave.close();

  expect(handleError).toHaveBeenCalledWith(error);
  expect(await loadFocus()).toBe(0.3);
});
