import { createNativeClock } from './clock';

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;

function subscribeAt(time) {
  jest.setSystemTime(time);
  const listener = jest.fn();
  return { listener, unsubscribe: createNativeClock().subscribeToMidnight(listener) };
}

beforeEach(() => {
  jest.useFakeTimers();
});

afterEach(() => {
  jest.useRealTimers();
});

test('reads the device time', () => {
  jest.setSystemTime(new Date('2027-03-01T05:30:00Z'));

  expect(createNativeClock().getCurrentTime()).toEqual(new Date('2027-03-01T05:30:00Z'));
});

test('notifies at local midnight and not before', () => {
  const { listener } = subscribeAt(new Date(2027, 2, 1, 23, 58, 30));

  jest.advanceTimersByTime(89_999);
  expect(listener).not.toHaveBeenCalled();

  jest.advanceTimersByTime(1);
  expect(listener).toHaveBeenCalledTimes(1);
});

test('notifies once for each midnight', () => {
  const { listener } = subscribeAt(new Date(2027, 2, 1, 12));

  jest.advanceTimersByTime(3 * DAY_MS);

  expect(listener).toHaveBeenCalledTimes(3);
});

test('notifies within a minute after the device date is changed', () => {
  const { listener } = subscribeAt(new Date(2027, 2, 1, 12));

  jest.setSystemTime(new Date(2027, 1, 20, 12));
  jest.advanceTimersByTime(MINUTE_MS);

  expect(listener).toHaveBeenCalledTimes(1);
});

test('leaves no timer when the listener unsubscribes during its call', () => {
  const { listener, unsubscribe } = subscribeAt(new Date(2027, 2, 1, 23, 59));
  listener.mockImplementation(unsubscribe);

  jest.advanceTimersByTime(MINUTE_MS);

  expect(jest.getTimerCount()).toBe(0);
});
