import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import { databases } from './databases';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn(), deleteDatabaseAsync: jest.fn() }));

function mockNativeDatabase() {
  const statement = {
    executeForRawResultAsync: jest.fn(async () => ({ getAllAsync: async () => [['a', 1]] })),
    finalizeAsync: jest.fn(),
  };
  const database = {
    prepareAsync: async () => statement,
    execAsync: jest.fn(),
    closeAsync: jest.fn(),
  };
  openDatabaseAsync.mockResolvedValue(database);
  return { database, statement };
}

describe('databases', () => {
  it('binds the parameters and returns the rows as arrays', async () => {
    const { statement } = mockNativeDatabase();
    const connection = await databases.openDatabase('user.db');

    expect(await connection.runQuery('SELECT ?, 1', ['a'])).toEqual([['a', 1]]);
    expect(statement.executeForRawResultAsync).toHaveBeenCalledWith(['a']);
  });

  it('finalizes a statement that fails', async () => {
    const { statement } = mockNativeDatabase();
    statement.executeForRawResultAsync.mockRejectedValue(new Error('database or disk is full'));
    const connection = await databases.openDatabase('user.db');

    await expect(connection.runQuery('DELETE FROM jobs', [])).rejects.toThrow('disk is full');
    expect(statement.finalizeAsync).toHaveBeenCalled();
  });

  it('deletes a database after opening and closing it, as the native module requires', async () => {
    const { database } = mockNativeDatabase();
    deleteDatabaseAsync.mockImplementation(async () =>
      expect(database.closeAsync).toHaveBeenCalled(),
    );

    await databases.deleteDatabase('user.db');

    expect(deleteDatabaseAsync).toHaveBeenCalledWith('user.db');
  });
});
