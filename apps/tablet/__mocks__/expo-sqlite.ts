// An empty database that forgets what it is told. The browser tests run the real one.
const database = {
  execAsync: async (): Promise<void> => undefined,
  runAsync: async (): Promise<void> => undefined,
  getAllAsync: async (): Promise<never[]> => [],
};

export const openDatabaseAsync = async (): Promise<typeof database> => database;
