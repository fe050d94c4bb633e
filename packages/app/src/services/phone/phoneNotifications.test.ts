import notifee, { AlarmType, AuthorizationStatus, RepeatFrequency, TriggerType } from '@notifee/react-native';

import { phoneNotifications } from './phoneNotifications';

jest.mock('@notifee/react-native', () => jest.requireActual<object>('@notifee/react-native/jest-mock'));

const mockNotifee = jest.mocked(notifee);
const REMINDER = { firstTimeMs: 1_800_000_000_000, title: 'Title', body: 'Body' };

beforeEach(() => jest.clearAllMocks());

describe('phoneNotifications', () => {
  it.each([
    ['NOT_DETERMINED', 'undetermined'],
    ['DENIED', 'denied'],
    ['AUTHORIZED', 'granted'],
    ['PROVISIONAL', 'granted'],
  ] as const)('reads the status %s as %s', async (status, expected) => {
    const settings = await notifee.getNotificationSettings();
    mockNotifee.getNotificationSettings.mockResolvedValueOnce({
      ...settings,
      authorizationStatus: AuthorizationStatus[status],
    });

    await expect(phoneNotifications.getPermission()).resolves.toBe(expected);
  });

  it('reads a blocked Android channel as denied', async () => {
    mockNotifee.isChannelBlocked.mockResolvedValueOnce(true);

    await expect(phoneNotifications.getPermission()).resolves.toBe('denied');
  });

  it('schedules a daily alarm that needs no exact-alarm permission', async () => {
    await phoneNotifications.scheduleDailyReminder(REMINDER);

    expect(mockNotifee.createTriggerNotification.mock.lastCall?.[1]).toEqual({
      type: TriggerType.TIMESTAMP,
      timestamp: 1_800_000_000_000,
      repeatFrequency: RepeatFrequency.DAILY,
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    });
  });

  it('schedules and cancels under one fixed id', async () => {
    await phoneNotifications.scheduleDailyReminder(REMINDER);
    await phoneNotifications.cancelDailyReminder();

    expect(mockNotifee.createTriggerNotification.mock.lastCall?.[0].id).toBe('daily-reminder');
    expect(mockNotifee.cancelNotification.mock.lastCall).toEqual(['daily-reminder']);
  });
});
