import { randomUUID } from 'expo-crypto';
import { Emitter } from '@/domain/Emitter';
import type {
  BackgroundTaskAdapter,
  NotificationAdapter,
  NotificationPermission,
  NotificationTap,
  ThreadNotification,
} from '@/services/notifications/notificationAdapters';
import { STORAGE_KEYS } from './storageKeys';

const BANNER_ATTRIBUTE = 'data-notification';
const BANNER_DURATION_MILLISECONDS = 8000;
const BANNER_STYLE =
  'position:fixed;top:8px;left:50%;transform:translateX(-50%);width:min(92vw,380px);padding:12px 16px;border:0;' +
  'border-radius:16px;background:#24323F;color:#FFF;font:14px/20px sans-serif;text-align:left;white-space:pre-line';

const taps = new Emitter<NotificationTap>();

function removeBanners(selector: string): void {
  document.querySelectorAll(selector).forEach((banner) => banner.remove());
}

function showBanner({ childId, title, body }: ThreadNotification): void {
  const banner = document.createElement('button');
  banner.setAttribute(BANNER_ATTRIBUTE, childId);
  banner.setAttribute('aria-label', `Notification: ${title}: ${body}`);
  banner.textContent = `${title}\n${body}`;
  banner.style.cssText = BANNER_STYLE;
  banner.onclick = () => {
    banner.remove();
    taps.emit({ id: randomUUID(), childId });
  };
  document.body.append(banner);
  setTimeout(() => banner.remove(), BANNER_DURATION_MILLISECONDS);
}

function readPermission(): NotificationPermission {
  return (localStorage.getItem(STORAGE_KEYS.notificationPermission) ?? 'undetermined') as NotificationPermission;
}

/** Draws each notification as a banner in the page. Requesting the permission grants it, unless it is stored as denied. */
export const browserNotifications: NotificationAdapter = {
  getPermission: async () => readPermission(),
  async requestPermission() {
    if (readPermission() === 'undetermined') {
      localStorage.setItem(STORAGE_KEYS.notificationPermission, 'granted');
    }
    return readPermission();
  },
  async show(notification) {
    await this.dismiss(notification.childId);
    showBanner(notification);
  },
  dismiss: async (childId) => removeBanners(`[${BANNER_ATTRIBUTE}="${childId}"]`),
  dismissAll: async () => removeBanners(`[${BANNER_ATTRIBUTE}]`),
  subscribeToTaps: (listener) => taps.subscribe(listener),
};

/** A page has no background execution, so the task runs when its tab is hidden. */
export const browserBackgroundTask: BackgroundTaskAdapter = {
  async register(task) {
    document.addEventListener('visibilitychange', () => {
      if (document.hidden) {
        task().catch(() => undefined);
      }
    });
  },
};
