import type {
  NotificationAdapter,
  NotificationPermission,
  NotificationTap,
  ThreadNotification,
} from '@/services/notifications/notificationAdapters';
import type { Id } from '@/types/api';

/** A notification tray in memory. */
export class TestNotifications implements NotificationAdapter {
  permission: NotificationPermission = 'granted';
  shown: ThreadNotification[] = [];
  /** Delivered to every subscriber, as Android delivers a launch intent again at a later start. */
  launchTap: NotificationTap | null = null;

  async getPermission(): Promise<NotificationPermission> {
    return this.permission;
  }

  async requestPermission(): Promise<NotificationPermission> {
    this.permission = this.permission === 'denied' ? 'denied' : 'granted';
    return this.permission;
  }

  async show(notification: ThreadNotification): Promise<void> {
    this.shown = [...this.shown.filter(({ childId }) => childId !== notification.childId), notification];
  }

  async dismiss(childId: Id): Promise<void> {
    this.shown = this.shown.filter((notification) => notification.childId !== childId);
  }

  async dismissAll(): Promise<void> {
    this.shown = [];
  }

  subscribeToTaps(listener: (tap: NotificationTap) => void): () => void {
    if (this.launchTap) {
      listener(this.launchTap);
    }
    return () => undefined;
  }
}
