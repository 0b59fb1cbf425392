import Constants from 'expo-constants';
import { Platform } from 'react-native';

const configured: unknown = Constants.expoConfig?.extra?.serverUrl;

/** The server's origin. The web app is served by its server; a phone build is told by `EXPO_PUBLIC_SERVER_URL`. */
export const serverUrl =
  Platform.OS === 'web'
    ? window.location.origin
    : String(typeof configured === 'string' ? configured : 'http://localhost:3000').replace(/\/+$/, '');

export const apiUrl = `${serverUrl}/api`;
