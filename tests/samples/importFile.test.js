import { readdirSync } from 'node:fs';

import { createTestServices } from '../support/createTestServices';
import { getFreeImportsUsed, importBytes } from '../support/library';
import { getSamplePath, readSample } from '../support/samples';

test.each([
  ['gen1-tea.lfr', 'gen1', 'A103176458'],
  ['gen1-road.lfr', 'gen1', 'A103176458'],
  ['gen2-dinosaurs.lfr.gz', 'gen2', 'B5143909630'],
])('%s is imported byte for byte', async (name, model, cameraSerial) => {
  const services = await createTestServices();
  const bytes = readSample(`camera/raw/${name}`);

  const { photo } = await importBytes(services, bytes, name);

  expect(photo).toMatchObject({ model, cameraSerial, state: 'onPhone' });
  expect(Buffer.compare(await services.files.readBytes(photo.lfPath), bytes)).toBe(0);
});

test.each(readdirSync(getSamplePath('camera/processed')))(
  '%s is refused as having no light-field data, at no cost in free imports',
  async (name) => {
    const services = await createTestServices();

    const importing = importBytes(services, readSample(`camera/processed/${name}`), name);

    await expect(importing).rejects.toMatchObject({ code: 'noLightFieldData' });
    expect(await getFreeImportsUsed(services)).toBe(0);
  },
);
