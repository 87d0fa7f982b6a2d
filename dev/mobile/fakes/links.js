import { createEmitter } from './emitter.js';

export function createFakeLinks() {
  const { subscribe, emit } = createEmitter();
  const links = {
    initialUrl: null,
    openedUrls: [],
    settingsOpenCount: 0,
    emitUrl: emit,

    getInitialUrl: async () => links.initialUrl,
    subscribeToUrls: subscribe,

    async openUrl(url) {
      links.openedUrls.push(url);
    },

    async openSystemSettings() {
      links.settingsOpenCount += 1;
    },
  };
  return links;
}
