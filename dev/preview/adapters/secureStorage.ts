import type { SecureStorage } from '@/adapters/secureStorage';

export const previewSecureStorage: SecureStorage = {
  getItem: async key => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async key => localStorage.removeItem(key),
};
