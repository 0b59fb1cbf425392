import NetInfo from '@react-native-community/netinfo';

import { apiUrl } from '@/services/api/address';

// Left alone, NetInfo polls a Google host on iOS. The app makes its own check, against its own server.
NetInfo.configure({ reachabilityUrl: `${apiUrl}/health/live`, reachabilityShouldRun: () => false });

export const onNetworkChange = (listener: () => void): (() => void) => NetInfo.addEventListener(listener);
