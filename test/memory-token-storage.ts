import type { TokenStorage } from '@/services/account/token-storage';

export function createMemoryTokenStorage(initialToken: string | null = null): TokenStorage {
  let storedToken = initialToken;
  return {
    readToken: async () => storedToken,
    async writeToken(token) {
      storedToken = token;
    },
    async deleteToken() {
      storedToken = null;
    },
  };
}
