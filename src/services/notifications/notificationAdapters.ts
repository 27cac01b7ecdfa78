import type { Id } from '@/types/api';
import type { Unsubscribe } from '../device/adapters';

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface ThreadNotification {
  childId: Id;
  title: string;
  body: string;
}

export interface NotificationTap {
  /** The same for every delivery of one tap. */
  id: string;
  childId: Id;
}

export interface NotificationAdapter {
  getPermission(): Promise<NotificationPermission>;
  /** Shows the system prompt. */
  requestPermission(): Promise<NotificationPermission>;
  /** Replaces the thread's previous notification. */
  show(notification: ThreadNotification): Promise<void>;
  dismiss(childId: Id): Promise<void>;
  dismissAll(): Promise<void>;
  /** Also delivers the tap that started the app. Android can deliver that tap again at a later start. */
  subscribeToTaps(listener: (tap: NotificationTap) => void): Unsubscribe;
}

export interface BackgroundTaskAdapter {
  /** Call it while the entry module loads: the system can start the app without mounting a component. */
  register(task: () => Promise<void>): Promise<void>;
}
