import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { createNativeStorage } from '@/services/native/async-storage';

jest.mock('@react-native-async-storage/async-storage', () => ({ createAsyncStorage: jest.fn() }));

const database = { getMany: jest.fn(), setMany: jest.fn() };
createAsyncStorage.mockReturnValue(database);

it('opens the database named "weeknest", where installed apps keep their data', () => {
  createNativeStorage();

  expect(createAsyncStorage).toHaveBeenCalledWith('weeknest');
});

it('writes all entries in one setMany call', async () => {
  await createNativeStorage().setMany({ children: '[]', blocks: '[]' });

  expect(database.setMany.mock.calls).toEqual([[{ children: '[]', blocks: '[]' }]]);
});

it('rejects when a read fails', async () => {
  database.getMany.mockRejectedValue(new Error('Row too big'));

  await expect(createNativeStorage().getMany(['blocks'])).rejects.toThrow('Row too big');
});
