import { createSection, writeContainer } from '../../dev/scenes/container';
import { importFile } from '../../workflows/importFile';
import { loadEdit } from '../../workflows/loadEdit';
import { saveEdit } from '../../workflows/saveEdit';
import { createPickedFile, createTestServices } from '../support/createTestServices';
import { createTinyPhoto, getFreeImportsUsed, importBytes, SAMPLE_EDIT } from '../support/library';
import { expectConsistentLibrary } from '../support/libraryInvariants';

const FILE_HEADER_BYTES = 16;
const { containerBytes, rawBytes, metadataBytes, metadata } = createTinyPhoto();

let services;

beforeEach(async () => {
  services = await createTestServices();
});

function importRaw(metadataContent) {
  return importFile(services, [
    createPickedFile('IMG_0001.RAW', rawBytes),
    createPickedFile('IMG_0001.TXT', Uint8Array.from(Buffer.from(metadataContent))),
  ]);
}

async function expectPhotoCount(expectedCount) {
  expect(await expectConsistentLibrary(services)).toHaveLength(expectedCount);
}

test("takes the photo's name from the file and its identity from the content", async () => {
  const { photo } = await importBytes(services, containerBytes, 'Beach.v2.dat');

  expect(photo).toMatchObject({
    name: 'Beach.v2',
    cameraSerial: 'A500000001',
    capturedAt: '2027-01-03T12:00:00.000Z',
  });
});

test("keeps a file's name out of every path", async () => {
  const { photo } = await importBytes(services, containerBytes, '../../SQLite/réfocal.db');

  expect(services.files.listAllPaths().sort()).toEqual([
    `originals/${photo.id}.lfp`,
    `sidecars/${photo.id}.json`,
  ]);
});

test('dates a photo without a capture time by its import', async () => {
  const editMetadata = ({ devices }) => delete devices.clock;

  const { photo } = await importBytes(services, createTinyPhoto({ editMetadata }).containerBytes);

  expect(photo.capturedAt).toBe(photo.importedAt);
});

test.each([
  ['an empty picture ID', { pictureId: '' }],
  ['no serial', { serial: undefined }],
  ['the same serial and picture ID', { pictureId: `sha1-${'0'.repeat(39)}1` }],
])('two different files with %s are two photos', async (description, options) => {
  await importBytes(services, createTinyPhoto({ ...options, index: 0 }).containerBytes);
  await importBytes(services, createTinyPhoto({ ...options, index: 1 }).containerBytes);

  await expectPhotoCount(2);
});

test('a container and the raw of the same photo are one photo', async () => {
  await importBytes(services, containerBytes);

  expect(await importRaw(metadataBytes)).toMatchObject({ isDuplicate: true });
});

test('importing a photo again keeps its edit', async () => {
  const { photo } = await importBytes(services, containerBytes);
  await saveEdit(services, photo.id, SAMPLE_EDIT);

  await importBytes(services, containerBytes);

  expect(await loadEdit(services, photo.id)).toMatchObject(SAMPLE_EDIT);
});

function removeOptionalKeys({ devices, image }) {
  delete devices.shutter;
  delete devices.clock;
  delete devices.lens.fNumber;
  delete image.iso;
}

test.each([
  ['reordered sections', { sectionOrder: ['privateMetadata', 'sensor', 'table', 'metadata'] }],
  ['an Illum serial of only digits', { model: 'gen2', serial: '5143909630' }],
  ['no optional Illum keys', { model: 'gen2', editMetadata: removeOptionalKeys }],
])('imports a container with %s', async (description, options) => {
  const { photo } = await importBytes(services, createTinyPhoto(options).containerBytes);

  expect(photo).toMatchObject({ state: 'onPhone', model: options.model ?? 'gen1' });
});

test('imports a container with an extra section that spans several copied chunks', async () => {
  const extraSection = writeContainer([createSection(new Uint8Array(5 * 1024 * 1024))]);
  const bytes = Buffer.concat([containerBytes, extraSection.subarray(FILE_HEADER_BYTES)]);

  await importBytes(services, new Uint8Array(bytes));

  await expectPhotoCount(1);
});

const metadataText = JSON.stringify(JSON.parse(Buffer.from(metadataBytes)), null, 2);

test.each([
  ['a byte-order mark', `\uFEFF${metadataText}`],
  ['CRLF line ends', metadataText.replaceAll('\n', '\r\n')],
  ['trailing NULs', `${metadataText}\0\0\0`],
  ["only the frame's metadata", JSON.stringify(metadata)],
])('imports a raw whose metadata file has %s', async (description, text) => {
  await importRaw(text);

  await expectPhotoCount(1);
});

test.each([
  ['truncatedFile', containerBytes.subarray(0, -100)],
  ['alteredFile', containerBytes.with(2000, ~containerBytes[2000])],
  ['noLightFieldData', createTinyPhoto({ sectionOrder: ['table', 'metadata'] }).containerBytes],
  ['notLytroFile', new Uint8Array(1000)],
  ['notLytroFile', new Uint8Array()],
])('a file that is refused with %s costs nothing', async (code, bytes) => {
  await expect(importBytes(services, bytes)).rejects.toMatchObject({ code });

  expect(await getFreeImportsUsed(services)).toBe(0);
  expect(services.files.listAllPaths()).toEqual([]);
});

test('refuses a metadata file above the size limit without reading it', async () => {
  const metadataFile = { name: 'a.txt', sizeBytes: 2 ** 30, readRange: jest.fn() };

  const importing = importFile(services, [createPickedFile('a.raw', rawBytes), metadataFile]);

  await expect(importing).rejects.toMatchObject({ code: 'limitExceeded' });
  expect(metadataFile.readRange).not.toHaveBeenCalled();
});

test('is blocked when less than twice the file size is free', async () => {
  services.files.disk.capacityBytes = 2 * containerBytes.length - 1;

  await expect(importBytes(services, containerBytes)).rejects.toMatchObject({
    code: 'notEnoughStorage',
  });
});
