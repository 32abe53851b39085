import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

export interface Credentials {
  token: string;
  userId: string;
}

export interface TokenStore {
  loadCredentials(): Promise<Credentials | null>;
  saveCredentials(credentials: Credentials): Promise<void>;
  deleteCredentials(): Promise<void>;
}

const CREDENTIALS_KEY = 'stipple.credentials';
const INSTALL_MARKER_KEY = 'stipple/installed';

export const secureTokenStore: TokenStore = {
  async loadCredentials() {
    // The iOS keychain survives a reinstall, and AsyncStorage does not.
    if ((await AsyncStorage.getItem(INSTALL_MARKER_KEY)) === null) {
      await SecureStore.deleteItemAsync(CREDENTIALS_KEY);
    }
    const stored = await SecureStore.getItemAsync(CREDENTIALS_KEY);
    return stored === null ? null : (JSON.parse(stored) as Credentials);
  },

  async saveCredentials(credentials) {
    await AsyncStorage.setItem(INSTALL_MARKER_KEY, 'true');
    await SecureStore.setItemAsync(CREDENTIALS_KEY, JSON.stringify(credentials));
  },

  deleteCredentials: () => SecureStore.deleteItemAsync(CREDENTIALS_KEY),
};
