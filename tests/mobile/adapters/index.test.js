import { createDeviceAdapters } from '@/adapters';

import { createFakeAdapters } from '../../../dev/mobile/fakes/index.js';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@/adapters/dateTimePicker/DateTimePicker', () => ({ DateTimePicker: jest.fn() }));
jest.mock('expo-notifications', () => ({ setNotificationHandler: jest.fn() }));

const { storage, httpAdapter, DateTimePicker, ...deviceAdapters } = createDeviceAdapters({
  supportEmail: 'help@apronlog.example',
});

test.each(Object.keys(deviceAdapters))('the fake %s has every method of the real one', (name) => {
  const fakeAdapter = createFakeAdapters()[name];

  expect(Object.keys(fakeAdapter)).toEqual(
    expect.arrayContaining(Object.keys(deviceAdapters[name])),
  );
});
