import type { Credentials, TokenStore } from '@/services/tokenStore';

export const CREDENTIALS_KEY = 'stipple-dev/credentials';

export const browserTokenStore: TokenStore = {
  async loadCredentials() {
    return JSON.parse(localStorage.getItem(CREDENTIALS_KEY) ?? 'null') as Credentials | null;
  },
  async saveCredentials(credentials) {
    localStorage.setItem(CREDENTIALS_KEY, JSON.stringify(credentials));
  },
  async deleteCredentials() {
    localStorage.removeItem(CREDENTIALS_KEY);
  },
};
