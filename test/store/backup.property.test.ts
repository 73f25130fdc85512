import * as fc from 'fast-check';
import { parseBackup, serializeBackup } from '@/domain/backup';
import { ValidationError } from '@/domain/validation-error';
import { readAppData } from '@/store/persistence';
import { FakeStorage } from '@dev/fakes/fake-storage';
import { createAppDataFixture } from '@dev/fixtures/builders';
import BACKUP_V1 from '@test/fixtures/backup-v1.json';
import { createSeededStorage, launchStore } from '@test/support/launch-store';
import { createRandomSource, OPERATION_DATE, runRandomOperation } from '@test/support/random-operations';
import { catchValidationError } from '@test/support/validation';

const EXPORTED_AT = '2027-01-10T12:00:00.000Z';
const BACKUP_BYTES = encodeText(JSON.stringify(BACKUP_V1));

function encodeText(text) {
  return new Uint8Array(Buffer.from(text));
}

/** `value` and every value nested in it, in the order in which `JSON.stringify` visits them. */
function listValues(value) {
  return [value, ...(typeof value === 'object' && value !== null ? Object.values(value).flatMap(listValues) : [])];
}

function replaceValue([valueIndex, replacement]) {
  let visitCount = 0;
  return encodeText(JSON.stringify(BACKUP_V1, (_, value) => (visitCount++ === valueIndex ? replacement : value)) ?? '');
}

function spliceBytes([offset, deleteCount, insertedBytes]) {
  return Uint8Array.of(...BACKUP_BYTES.slice(0, offset), ...insertedBytes, ...BACKUP_BYTES.slice(offset + deleteCount));
}

// A copy, so that replacing a value with its ancestor creates no cycle.
const VALUES = listValues(JSON.parse(JSON.stringify(BACKUP_V1)));
const replacementArbitrary = fc.oneof(fc.constant(undefined), fc.constantFrom(...VALUES), fc.nat(1500), fc.jsonValue());

beforeEach(() => jest.useFakeTimers({ now: new Date(OPERATION_DATE) }));
afterEach(() => jest.useRealTimers());

it('restores equal data on another phone after each of 500 random operations', async () => {
  const random = createRandomSource(2);
  const source = await launchStore(new FakeStorage());
  const target = await launchStore(createSeededStorage());

  for (let operationIndex = 0; operationIndex < 500; operationIndex += 1) {
    await Promise.allSettled([runRandomOperation(source.actions, source.store.getState().appData, random)]);
    await source.actions.updateSettings({ lastBackupAt: EXPORTED_AT });
    const { appData } = source.store.getState();

    await target.actions.restoreBackup(parseBackup(encodeText(serializeBackup({ appData, exportedAt: EXPORTED_AT }))));

    expect(await readAppData(target.storage)).toEqual(appData);
  }
});

it('throws INVALID_JSON for a file truncated at any byte after its app id', () => {
  const lengths = [...BACKUP_BYTES.keys()].slice('{"app":"weeknest"'.length);

  const codes = lengths.map((length) => catchValidationError(() => parseBackup(BACKUP_BYTES.slice(0, length)))?.code);

  expect(new Set(codes)).toEqual(new Set(['INVALID_JSON']));
});

it.each([
  ['bytes', fc.tuple(fc.nat(BACKUP_BYTES.length), fc.nat(3), fc.uint8Array({ maxLength: 3 })).map(spliceBytes)],
  ['values', fc.tuple(fc.nat(VALUES.length - 1), replacementArbitrary).map(replaceValue)],
])('refuses a file with mutated %s and changes nothing, or restores data that loads', async (_, fileArbitrary) => {
  const outcomes = new Set();
  const property = fc.asyncProperty(fileArbitrary, async (bytes) => {
    const { store, storage, actions } = await launchStore(createSeededStorage());

    try {
      await actions.restoreBackup(parseBackup(bytes));
      outcomes.add('restored');
    } catch (error) {
      outcomes.add('refused');
      expect(error).toBeInstanceOf(ValidationError);
      expect(store.getState().appData).toEqual(createAppDataFixture());
    }

    expect(JSON.stringify(await readAppData(storage))).toBe(JSON.stringify(store.getState().appData));
  });

  await fc.assert(property, { seed: 3, numRuns: 1000 });

  expect(outcomes).toEqual(new Set(['restored', 'refused']));
});
