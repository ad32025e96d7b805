import '../../../tests/setup/deviceModules';

import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createNativeScheduler } from './scheduler';

jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications'),
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(async (request) => request.identifier),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const TRIGGER_DATE = new Date(2031, 0, 31, 9);
const GRANTED_RESPONSE = { status: 'granted', granted: true, canAskAgain: true };

async function scheduleRequest(identity = { id: 'n1', reminderId: 'r1' }) {
  await createNativeScheduler().schedule(TRIGGER_DATE, 'Passport', 'Expires in 7 days', identity);
  return Notifications.scheduleNotificationAsync.mock.lastCall[0];
}

beforeEach(() => {
  jest.clearAllMocks();
});

test('uses the limits of the platform', () => {
  expect(createNativeScheduler().limits).toEqual(
    Platform.select({
      ios: { maxNotificationCount: 60, maxInactiveDays: null },
      android: { maxNotificationCount: 400, maxInactiveDays: 80 },
    }),
  );
});

test('shows a notification that arrives in the foreground', async () => {
  createNativeScheduler();
  const [handler] = Notifications.setNotificationHandler.mock.lastCall;

  expect(await handler.handleNotification()).toEqual({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  });
});

test('creates the channel on Android only', async () => {
  await createNativeScheduler().configureChannel('التذكيرات');

  const importance = Notifications.AndroidImportance.HIGH;
  expect(Notifications.setNotificationChannelAsync.mock.calls).toEqual(
    Platform.select({ ios: [], android: [['reminders', { name: 'التذكيرات', importance }]] }),
  );
});

describe('schedule', () => {
  test('uses a calendar trigger on iOS and a date trigger on Android', async () => {
    const { trigger } = await scheduleRequest();

    expect(trigger).toEqual(
      Platform.select({
        ios: {
          type: 'calendar',
          year: 2031,
          month: 1,
          day: 31,
          hour: 9,
          minute: 0,
          repeats: false,
        },
        android: { type: 'date', date: TRIGGER_DATE, channelId: 'reminders' },
      }),
    );
  });

  test('passes the text and the reminder id', async () => {
    const { content } = await scheduleRequest();

    expect(content).toEqual({
      title: 'Passport',
      body: 'Expires in 7 days',
      data: { reminderId: 'r1' },
      sound: true,
    });
  });

  test('stores no null in the data of the refresh notification', async () => {
    const { content } = await scheduleRequest({ id: 'refresh', reminderId: null });

    expect(content.data).toEqual({});
  });

  test('resolves to the given id', async () => {
    const identity = { id: 'n7', reminderId: 'r1' };

    expect(await createNativeScheduler().schedule(TRIGGER_DATE, '', '', identity)).toBe('n7');
  });
});

test('lists the ids of pending notifications', async () => {
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([
    { identifier: 'n1' },
    { identifier: 'n2' },
  ]);

  expect(await createNativeScheduler().listPendingIds()).toEqual(['n1', 'n2']);
});

test('cancels one notification', async () => {
  await createNativeScheduler().cancel('n1');

  expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith('n1');
});

test('cancelAll removes pending and delivered notifications', async () => {
  await createNativeScheduler().cancelAll();

  expect(Notifications.cancelAllScheduledNotificationsAsync).toHaveBeenCalledTimes(1);
  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalledTimes(1);
});

describe('permission', () => {
  test('getPermission does not prompt', async () => {
    Notifications.getPermissionsAsync.mockResolvedValue(GRANTED_RESPONSE);

    expect(await createNativeScheduler().getPermission()).toBe('granted');
    expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
  });

  test('requestPermission reports the answer', async () => {
    Notifications.requestPermissionsAsync.mockResolvedValue({
      status: 'denied',
      granted: false,
      canAskAgain: false,
    });

    expect(await createNativeScheduler().requestPermission()).toBe('denied');
  });

  test('a blocked channel counts as denied on Android', async () => {
    Notifications.getPermissionsAsync.mockResolvedValue(GRANTED_RESPONSE);
    Notifications.getNotificationChannelAsync.mockResolvedValue({
      importance: Notifications.AndroidImportance.NONE,
    });

    expect(await createNativeScheduler().getPermission()).toBe(
      Platform.select({ ios: 'granted', android: 'denied' }),
    );
  });
});

describe('subscribeToTaps', () => {
  const tapListeners = new Set();
  let lastResponse;

  function createResponse(data, deliveryTime = 1_000) {
    return {
      notification: { date: deliveryTime, request: { identifier: 'n1', content: { data } } },
    };
  }

  function emitTap(response) {
    lastResponse = response;
    tapListeners.forEach((tapListener) => tapListener(response));
  }

  function subscribeListener() {
    const listener = jest.fn();
    return { listener, unsubscribe: createNativeScheduler().subscribeToTaps(listener) };
  }

  beforeEach(() => {
    tapListeners.clear();
    lastResponse = null;
    Notifications.getLastNotificationResponse.mockImplementation(() => lastResponse);
    Notifications.clearLastNotificationResponse.mockImplementation(() => {
      lastResponse = null;
    });
    Notifications.addNotificationResponseReceivedListener.mockImplementation((tapListener) => {
      tapListeners.add(tapListener);
      return { remove: () => tapListeners.delete(tapListener) };
    });
  });

  test('reports the reminder id of a tap', () => {
    const { listener } = subscribeListener();

    emitTap(createResponse({ reminderId: 'r1' }));

    expect(listener.mock.calls).toEqual([['r1']]);
  });

  test.each([[{}], [undefined]])('reports null for data %j', (data) => {
    const { listener } = subscribeListener();

    emitTap(createResponse(data));

    expect(listener.mock.calls).toEqual([[null]]);
  });

  test('reports the tap that launched the app', () => {
    emitTap(createResponse({ reminderId: 'r1' }));

    expect(subscribeListener().listener.mock.calls).toEqual([['r1']]);
  });

  test('does not repeat a tap to a later subscriber', () => {
    emitTap(createResponse({ reminderId: 'r1' }));
    subscribeListener().unsubscribe();

    expect(subscribeListener().listener).not.toHaveBeenCalled();
  });

  test('reports a launch tap once when it also arrives as an event', () => {
    lastResponse = createResponse({ reminderId: 'r1' });
    const { listener } = subscribeListener();

    emitTap(createResponse({ reminderId: 'r1' }));

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('reports a later delivery with the same identifier', () => {
    const { listener } = subscribeListener();

    emitTap(createResponse({}, 1_000));
    emitTap(createResponse({}, 2_000));

    expect(listener).toHaveBeenCalledTimes(2);
  });

  test('reports nothing after unsubscribing', () => {
    const { listener, unsubscribe } = subscribeListener();

    unsubscribe();
    emitTap(createResponse({ reminderId: 'r1' }));

    expect(listener).not.toHaveBeenCalled();
  });
});
