export const deviceStore = {
  read: (key: string): string | null => localStorage.getItem(key),
  write: (key: string, value: string): void => localStorage.setItem(key, value),
  remove: async (key: string): Promise<void> => localStorage.removeItem(key),
};
