import { createNotifications } from './notifications';

const TARGET = { recordType: 'visit', recordId: 'visit-1' };

const mockGetPermissions = jest.fn();
let mockLastResponse: unknown = null;

jest.mock('react-native', () => ({ Platform: { OS: 'android' } }));
jest.mock('expo-notifications', () => ({
  setNotificationHandler: jest.fn(),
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
