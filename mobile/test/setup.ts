import { configure } from '@testing-library/react-native';

import './native-mocks';
import { server } from './server';

configure({ asyncUtilTimeout: 5000 });

beforeEach(async () => {
  jest.clearAllMocks();
  server.reset();
  require('expo-secure-store').secrets.clear();
  await require('@react-native-async-storage/async-storage').clear();
  await require('@/services/storage/query-storage').queryStorage('u1').remove(['']);
});

afterEach(() => expect([...server.faults]).toEqual([]));
