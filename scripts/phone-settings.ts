/** What the sandbox and Expo's dev server each need, so that Expo Go on the same network reaches both. */
export function phoneSettings(address: string, serverPort: number, expoPort: number) {
  const serverUrl = `http://${address}:${serverPort}`;
  return {
    server: {
      HOST: address,
      PORT: String(serverPort),
      PUBLIC_URL: serverUrl,
      // In Expo Go, `Linking.createURL` puts the app's routes after `/--/`.
      APP_URLS: `exp://${address}:${expoPort}/--/`,
    },
    expo: { EXPO_PUBLIC_SERVER_URL: serverUrl, REACT_NATIVE_PACKAGER_HOSTNAME: address },
  };
}
