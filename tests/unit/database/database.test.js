import { getEntitlement, updateEntitlement } from '../../../database/entitlement';
import { openDatabase } from '../../../database/openDatabase';
import { getSetting, setSetting } from '../../../database/settings';
import { flushPromises } from '../../support/flushPromises';
import { createSqlJsSqlite } from '../../support/sqlJsSqlite';

let database;

beforeEach(async () => {
  database = await openDatabase(await createSqlJsSqlite());
});

function writeAndRollBack() {
  const transacting = database.transact(async (transaction) => {
    await setSetting(transaction, 'language', 'de');
    await flushPromises();
    throw new Error('Injected failure');
  });
  return Promise.allSettled([transacting]);
}

test('a query does not observe a transaction in progress', async () => {
  const [, language] = await Promise.all([writeAndRollBack(), getSetting(database, 'language')]);

  expect(language).toBeNull();
});

test('a listener receives the keys of committed writes only', async () => {
  const listener = jest.fn();
  database.subscribe('settings', listener);

  await writeAndRollBack();
  await setSetting(database, 'hasSeenEditorHint', true);

  expect(listener.mock.calls).toEqual([[['hasSeenEditorHint']]]);
});

test('a listener is not called after it unsubscribes', async () => {
  const listener = jest.fn();
  const unsubscribe = database.subscribe('settings', listener);

  unsubscribe();
  await setSetting(database, 'language', 'de');

  expect(listener).not.toHaveBeenCalled();
});

test("SQLite's own report of a full disk becomes notEnoughStorage", async () => {
  await database.select('PRAGMA max_page_count = 1');

  const transacting = database.transact((transaction) =>
    setSetting(transaction, 'language', 'x'.repeat(100_000)),
  );

  await expect(transacting).rejects.toMatchObject({ code: 'notEnoughStorage' });
});

test.each(['19,99 €', true, ['a', 'b']].map((value) => [value]))(
  'a setting keeps the value %j',
  async (value) => {
    await setSetting(database, 'key', value);

    expect(await getSetting(database, 'key')).toEqual(value);
  },
);

test('updateEntitlement keeps the fields that it is not given', async () => {
  await updateEntitlement(database, { proActive: true, purchaseToken: 'token' });

  await updateEntitlement(database, { purchaseToken: null });

  expect(await getEntitlement(database)).toMatchObject({ proActive: true, purchaseToken: null });
});

test('updateEntitlement cannot change freeImportsUsed', async () => {
  await updateEntitlement(database, { freeImportsUsed: 2 });

  expect(await getEntitlement(database)).toMatchObject({ freeImportsUsed: 0 });
});
