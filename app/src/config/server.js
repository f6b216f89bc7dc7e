import Constants from 'expo-constants';

const SERVER_PORT = 8787;

// In development `hostUri` is the computer that runs Expo, such as "192.168.1.20:8081".
const developmentHost = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '');

/** Where the server is, or undefined in a release that was built without an address. */
export const serverUrl =
  process.env.EXPO_PUBLIC_API_URL ||
  (developmentHost && `http://${developmentHost}:${SERVER_PORT}`);
