import type {NoticeLink} from '#common/notifications';

/** How notices reach the device. The inbox never depends on it. */
export interface PushGateway {
  register(): Promise<void>;
  /** Hears of each notice that the subscriber opens. */
  onMessage(listener: (link: NoticeLink) => void): void;
  /** Leaves the reminders scheduled, since Android tears the screens down when the app is closed. */
  unregister(): Promise<void>;
}
