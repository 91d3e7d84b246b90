import { Mutex } from 'async-mutex';
import { t } from 'i18next';
import isEqual from 'lodash/isEqual';

import type {
  DeviceServices,
  LocalNotification,
  Unsubscribe,
} from '../services/device/deviceServices';
import { selectValue, type AccountCache, type CacheState } from '../stores/accountCache';
import { buildReminderNotifications } from './reminderNotifications';

export const REMINDERS_DISABLED_KEY = 'areRemindersDisabled';
export const PERMISSION_REQUESTED_KEY = 'wasNotificationPermissionRequested';

/** Keeps the phone's scheduled notifications equal to the reminder plan until it is stopped. */
export function startReminderScheduler(cache: AccountCache, device: DeviceServices): Unsubscribe {
  const { notifications, appActivity, crashReporter, getCurrentTime } = device;
  const mutex = new Mutex();
  let appliedSchedule: LocalNotification[] | null = null;

  async function applySchedule(): Promise<void> {
    const state = cache.getState();
    const plannedSchedule = selectAreRemindersDisabled(state)
      ? []
      : buildReminderNotifications(state.records, getCurrentTime());
    const canNotify = plannedSchedule.length > 0 && (await obtainPermission(cache, device));
    const schedule = canNotify ? plannedSchedule : [];
    if (cache.isClosed || isEqual(schedule, appliedSchedule)) {
      return;
    }
    // A failed replacement leaves the phone's schedule unknown.
    appliedSchedule = null;
    await notifications.replaceSchedule(schedule, t('reminders:title'));
    appliedSchedule = schedule;
    // A sign-out during the replacement may have cancelled before these were scheduled.
    if (cache.isClosed) {
      await notifications.cancelAll();
    }
  }

  function updateSchedule(): void {
    mutex.runExclusive(applySchedule).catch(crashReporter.reportError);
  }

  const unsubscribeFromCache = cache.store.subscribe((state, previousState) => {
    if (
      state.records !== previousState.records ||
      selectAreRemindersDisabled(state) !== selectAreRemindersDisabled(previousState)
    ) {
      updateSchedule();
    }
  });
  // The permission, the time zone and the nearest reminders can all change in the background.
  const unsubscribeFromActivity = appActivity.subscribe((isForeground) => {
    if (isForeground) {
      updateSchedule();
    }
  });
  updateSchedule();

  return () => {
    unsubscribeFromCache();
    unsubscribeFromActivity();
  };
}

function selectAreRemindersDisabled(state: CacheState): boolean {
  return selectValue<boolean>(state, REMINDERS_DISABLED_KEY) ?? false;
}

/** Prompts at most once, because Android still reports "undetermined" after a first refusal. */
async function obtainPermission(
  cache: AccountCache,
  { notifications }: DeviceServices
): Promise<boolean> {
  let permission = await notifications.getPermission();
  const wasRequested = selectValue<boolean>(cache.getState(), PERMISSION_REQUESTED_KEY);
  if (permission === 'undetermined' && !wasRequested && !cache.isClosed) {
    permission = await notifications.requestPermission(t('reminders:title'));
    await cache.saveValue(PERMISSION_REQUESTED_KEY, true);
  }
  return permission === 'granted';
}
