/** `receiveUrl` acts as the system opening the app with a link. `openedUrls` lists what the app has opened. */
export function createFakeLinks() {
  const openedUrls = [];
  let activeListener = null;
  let launchUrl = null;
  return {
    openedUrls,
    subscribe(listener) {
      activeListener = listener;
      if (launchUrl) {
        listener(launchUrl);
      }
      return () => (activeListener = null);
    },
    openUrl: async (url) => openedUrls.push(url),
    receiveUrl(url) {
      if (activeListener) {
        activeListener(url);
      } else {
        launchUrl = url;
      }
    },
  };
}
