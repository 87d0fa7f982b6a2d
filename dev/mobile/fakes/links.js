import { AppError } from '../../../mobile/errors/AppError.js';
import { createEmitter } from './emitter.js';

export function createFakeLinks() {
  const { subscribe, emit } = createEmitter();
  const links = {
    initialUrl: null,
    canOpenUrls: true,
    openedUrls: [],
    settingsOpenCount: 0,
    emitUrl: emit,

    getInitialUrl: async () => links.initialUrl,
    subscribeToUrls: subscribe,

    async openUrl(url) {
      if (!links.canOpenUrls) throw new AppError('link_unavailable', 'canOpenUrls is false');
      links.openedUrls.push(url);
    },

    async openSystemSettings() {
      links.settingsOpenCount += 1;
    },
  };
  return links;
}
