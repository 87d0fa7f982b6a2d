export const links = {
  getInitialUrl: async () => window.location.href,

  // Only a change of fragment reaches a running page: any other URL reloads it.
  subscribeToUrls(listener) {
    const handleHashChange = (event) => listener(event.newURL);
    window.addEventListener('hashchange', handleHashChange);
    return () => window.removeEventListener('hashchange', handleHashChange);
  },

  async openUrl(url) {
    window.open(url, '_blank', 'noopener');
  },

  async openSystemSettings() {
    console.info('openSystemSettings has no equivalent in a browser');
  },
};
