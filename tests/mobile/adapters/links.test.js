import * as Linking from 'expo-linking';
import { Platform } from 'react-native';

import { links } from '@/adapters/links';

jest.mock('expo-linking');

const APP_URL = 'apronlog://sign-in?token=a';

beforeEach(() => jest.resetAllMocks());

test('returns the URL that launched the app', async () => {
  Linking.getInitialURL.mockResolvedValue(APP_URL);

  expect(await links.getInitialUrl()).toBe(APP_URL);
});

test('delivers an incoming URL as a string', () => {
  const listener = jest.fn();
  links.subscribeToUrls(listener);
  const [, handleEvent] = Linking.addEventListener.mock.lastCall;

  handleEvent({ url: APP_URL });

  expect(listener).toHaveBeenCalledWith(APP_URL);
});

test.each(['tel:01632960000', 'mailto:help@apronlog.example'])(
  'maps the unhandled URL %s to link_unavailable',
  async (url) => {
    Linking.openURL.mockRejectedValue(new Error('Unable to open URL'));
    Linking.canOpenURL.mockResolvedValue(false);

    await expect(links.openUrl(url)).rejects.toMatchObject({ code: 'link_unavailable' });
  },
);

if (Platform.OS === 'ios') {
  test('resolves when the user cancels the call prompt', async () => {
    Linking.openURL.mockRejectedValue(new Error('Unable to open URL'));
    Linking.canOpenURL.mockResolvedValue(true);

    await expect(links.openUrl('tel:01632960000')).resolves.toBeUndefined();
  });
}

test('opens the system settings', async () => {
  await links.openSystemSettings();

  expect(Linking.openSettings).toHaveBeenCalled();
});
