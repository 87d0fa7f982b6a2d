export const network = {
  subscribeToReconnect(listener) {
    const handleOnline = () => listener();
    window.addEventListener('online', handleOnline);
    return () => window.removeEventListener('online', handleOnline);
  },
};
