import { createNotifications } from './notifications';

const TARGET = { recordType: 'visit', recordId: 'visit-1' };
const REMINDER = { title: 'Visit', body: 'In one hour', triggerAt: new Date(), target: TARGET };

const mockGetPermissions = jest.fn();
const mockSetChannel = jest.fn();
const mockSchedule = jest.fn();
const mockIsExpoGo = jest.fn();
let mockLastResponse: unknown = null;

jest.mock('expo', () => ({ isRunningInExpoGo: () => mockIsExpoGo() }));
jest.mock('react-native', () => ({ Platform: { OS: 'android' } }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  SchedulableTriggerInputTypes: {},
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: (...args) => mockSetChannel(...args),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  scheduleNotificationAsync: (request) => mockSchedule(request),
  getPermissionsAsync: () => mockGetPermissions(),
  addNotificationResponseReceivedListener: () => ({ remove: jest.fn() }),
  getLastNotificationResponse: () => mockLastResponse,
  clearLastNotificationResponse: () => {
    mockLastResponse = null;
  },
}));

function mockLaunchTap(data: unknown) {
  mockLastResponse = { notification: { request: { content: { data } } } };
}

afterEach(() => {
  jest.resetAllMocks();
});

it('schedules a reminder in the Android channel that it creates', async () => {
  await createNotifications().replaceSchedule([REMINDER], 'Lembretes');

  const [{ trigger }] = mockSchedule.mock.lastCall;
  expect(mockSetChannel.mock.lastCall).toMatchObject([trigger.channelId, { name: 'Lembretes' }]);
});

it('schedules a reminder in Expo Go, which cannot create a channel', async () => {
  mockIsExpoGo.mockReturnValue(true);
  mockSetChannel.mockRejectedValue(new Error('NotificationsChannelsProvider is null'));

  await createNotifications().replaceSchedule([REMINDER], 'Reminders');

  expect(mockSchedule).toHaveBeenCalledTimes(1);
});

it('reports the tap that launched the app only once', () => {
  mockLaunchTap(TARGET);
  const notifications = createNotifications();
  const listener = jest.fn();

  notifications.subscribeToTaps(listener);
  notifications.subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual([[TARGET]]);
});

it('ignores a tap on a notification that names no record', () => {
  mockLaunchTap({});
  const listener = jest.fn();

  createNotifications().subscribeToTaps(listener);

  expect(listener).not.toHaveBeenCalled();
});

it.each([
  [true, 'undetermined'],
  [false, 'denied'],
])('reads a denied Android status with canAskAgain %s as %s', async (canAskAgain, expected) => {
  mockGetPermissions.mockResolvedValue({ status: 'denied', granted: false, canAskAgain });

  expect(await createNotifications().getPermission()).toBe(expected);
});
