import * as Notifications from 'expo-notifications';
import { beforeEach, expect, test, vi } from 'vitest';
import { expoPush } from './expoPush';

vi.mock('expo-notifications', () => ({
  setNotificationHandler: vi.fn(),
  getLastNotificationResponse: vi.fn(() => null),
  clearLastNotificationResponse: vi.fn(),
  addNotificationResponseReceivedListener: vi.fn(),
}));

const notifications = vi.mocked(Notifications);
const notification = { request: { content: { data: { path: '/maintenance/1' } } } } as never;
const response = { notification } as never;
const listener = { onArrival: vi.fn(() => ({ show: false })), onTap: vi.fn() };

beforeEach(() => void vi.clearAllMocks());

test('a tap on a push reports its path', () => {
  expoPush.subscribe(listener);
  const [handleResponse] = notifications.addNotificationResponseReceivedListener.mock.lastCall;
  handleResponse(response);
  expect(listener.onTap).toHaveBeenCalledExactlyOnceWith('/maintenance/1');
});

test('the tap that launched the app is reported on subscription', () => {
  notifications.getLastNotificationResponse.mockReturnValueOnce(response);
  expoPush.subscribe(listener);
  expect(listener.onTap).toHaveBeenCalledExactlyOnceWith('/maintenance/1');
});

test('a foreground push shows no banner when onArrival returns show: false', async () => {
  expoPush.subscribe(listener);
  const [handler] = notifications.setNotificationHandler.mock.lastCall;
  expect(await handler.handleNotification(notification)).toMatchObject({ shouldShowBanner: false });
});
