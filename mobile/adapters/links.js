import * as Linking from 'expo-linking';
import { Platform } from 'react-native';

import { AppError } from '../errors/AppError.js';

// iOS also rejects openURL when the user cancels its "Call this number?" prompt.
async function isCancelledCall(url) {
  return Platform.OS === 'ios' && url.startsWith('tel:') && Linking.canOpenURL(url);
}

export const links = {
  getInitialUrl: () => Linking.getInitialURL(),

  subscribeToUrls(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },

  async openUrl(url) {
    try {
      await Linking.openURL(url);
    } catch (cause) {
      if (await isCancelledCall(url)) return;
      throw new AppError('link_unavailable', `No app handles url ${url}`, { cause });
    }
  },

  openSystemSettings: () => Linking.openSettings(),
};
