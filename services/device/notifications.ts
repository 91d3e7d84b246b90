import { isRunningInExpoGo } from 'expo';
import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';
import { z } from 'zod';

import type {
  LocalNotification,
  NotificationPermission,
  Notifications,
  NotificationTarget,
  Unsubscribe,
} from './deviceServices';

const CHANNEL_ID = 'reminders';

const targetSchema = z.object({ recordType: z.enum(['visit', 'lead']), recordId: z.string() });

/** Android reports `denied` before the first prompt, so only `canAskAgain` identifies a refusal. */
function parsePermission({
  granted,
  canAskAgain,
}: ExpoNotifications.NotificationPermissionsStatus): NotificationPermission {
  if (granted) {
    return 'granted';
  }
  return canAskAgain ? 'undetermined' : 'denied';
}

/** Creates or renames the Android channel. */
async function saveChannel(name: string): Promise<void> {
  // Expo Go rejects the call, and shows the notifications in its fallback channel.
  if (Platform.OS !== 'android' || isRunningInExpoGo()) {
    return;
  }
  await ExpoNotifications.setNotificationChannelAsync(CHANNEL_ID, {
    name,
    importance: ExpoNotifications.AndroidImportance.HIGH,
  });
}

function getIdentifier({ target }: LocalNotification): string {
  return `${target.recordType}-${target.recordId}`;
}

/** Replaces any scheduled notification that has the same target. */
async function scheduleNotification(notification: LocalNotification): Promise<void> {
  const { title, body, triggerAt, target } = notification;
  await ExpoNotifications.scheduleNotificationAsync({
    identifier: getIdentifier(notification),
    content: { title, body, sound: true, data: { ...target } },
    trigger: {
      type: ExpoNotifications.SchedulableTriggerInputTypes.DATE,
      date: triggerAt,
      channelId: CHANNEL_ID,
    },
  });
}

function subscribeToTaps(listener: (target: NotificationTarget) => void): Unsubscribe {
  function handleResponse(response: ExpoNotifications.NotificationResponse): void {
    // The last response otherwise persists, and the next subscriber would receive it again.
    ExpoNotifications.clearLastNotificationResponse();
    const target = targetSchema.safeParse(response.notification.request.content.data);
    if (target.success) {
      listener(target.data);
    }
  }

  const launchResponse = ExpoNotifications.getLastNotificationResponse();
  if (launchResponse) {
    handleResponse(launchResponse);
  }
  const subscription = ExpoNotifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}

export function createNotifications(): Notifications {
  // Without a handler, a notification that fires in the foreground is not shown.
  ExpoNotifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
  });

  return {
    getPermission: async () => parsePermission(await ExpoNotifications.getPermissionsAsync()),

    async requestPermission(channelName) {
      // Android 13 shows the prompt only after a channel exists.
      await saveChannel(channelName);
      return parsePermission(await ExpoNotifications.requestPermissionsAsync());
    },

    async replaceSchedule(notifications, channelName) {
      await saveChannel(channelName);
      await ExpoNotifications.cancelAllScheduledNotificationsAsync();
      await Promise.all(notifications.map(scheduleNotification));
    },

    async cancelAll() {
      await ExpoNotifications.cancelAllScheduledNotificationsAsync();
      await ExpoNotifications.dismissAllNotificationsAsync();
    },

    subscribeToTaps,
  };
}
