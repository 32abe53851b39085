import Constants from 'expo-constants';

// A phone reaches the API on the computer that serves its bundle.
const hostName = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';

export const DEV_API_URL = `http://${hostName}:${Constants.expoConfig?.extra?.apiPort}`;
