import type { BrowserAdapter } from '@/services/device/adapters';

const CLOSE_POLL_MILLISECONDS = 200;

/** A browser tab cannot follow the app's URL scheme, so the session ends when its popup closes. */
export const popupBrowser: BrowserAdapter = {
  openSession: (url) =>
    new Promise((resolve) => {
      const popup = window.open(url, '_blank', 'popup,width=440,height=760');
      const timer = setInterval(() => {
        if (popup === null || popup.closed) {
          clearInterval(timer);
          resolve('dismissed');
        }
      }, CLOSE_POLL_MILLISECONDS);
    }),
};
