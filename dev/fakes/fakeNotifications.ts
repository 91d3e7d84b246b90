import type {
  LocalNotification,
  NotificationPermission,
  Notifications,
  NotificationTarget,
} from '../../services/device/deviceServices';
import { createListenerSet } from './listenerSet';

export interface FakeNotifications extends Notifications {
  permission: NotificationPermission;
  /** The answer to the system prompt, which appears only while `permission` is undetermined. */
  promptAnswer: 'granted' | 'denied';
  promptCount: number;
  scheduledNotifications: LocalNotification[];
  /** A tap that has no subscriber yet goes to the first one, as on a cold start. */
  tapNotification: (target: NotificationTarget) => void;
}

export function createFakeNotifications(): FakeNotifications {
  const tapListeners = createListenerSet<NotificationTarget>();
  let launchTarget: NotificationTarget | null = null;

  const notifications: FakeNotifications = {
    permission: 'undetermined',
    promptAnswer: 'granted',
    promptCount: 0,
    scheduledNotifications: [],

    getPermission: () => Promise.resolve(notifications.permission),

    requestPermission() {
      if (notifications.permission === 'undetermined') {
        notifications.promptCount += 1;
        notifications.permission = notifications.promptAnswer;
      }
      return Promise.resolve(notifications.permission);
    },

    replaceSchedule(schedule) {
      notifications.scheduledNotifications = schedule;
      return Promise.resolve();
    },

    cancelAll() {
      notifications.scheduledNotifications = [];
      return Promise.resolve();
    },

    subscribeToTaps(listener) {
      if (launchTarget !== null) {
        listener(launchTarget);
        launchTarget = null;
      }
      return tapListeners.subscribe(listener);
    },

    tapNotification(target) {
      if (tapListeners.hasListeners()) {
        tapListeners.notifyListeners(target);
      } else {
        launchTarget = target;
      }
    },
  };
  return notifications;
}
