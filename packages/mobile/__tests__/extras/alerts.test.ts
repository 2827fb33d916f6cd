import notifee, { AuthorizationStatus } from 'react-native-notify-kit';

import { localDay } from '@identity-check/common';

import { expiryAlert } from '../../src/provider/alerts/alerts';
import { announceAlerts, announcedSlot } from '../../src/provider/alerts/announce';
import { comingReminders, dueReminders } from '../../src/provider/alerts/reminders';
import { startLanguages } from '../../src/provider/language/i18n';
import { notifications } from '../../src/provider/notifications/notifications';
import { accountWith, PASSPORT } from './fixtures';

test.each([
  ['2027-03-31', []],
  ['2027-04-01', ['passport.90']],
  ['2027-05-30', ['passport.90']],
  ['2027-05-31', ['passport.30']],
  ['2027-06-23', ['passport.7']],
  ['2027-07-01', ['passport.7']],
])('on %s, a document that expires on 30 June has the reminders %j', (today, ids) => {
  expect(dueReminders([PASSPORT], today).map(({ id }) => id)).toEqual(ids);
});

describe('notifications', () => {
  const shown = () => jest.mocked(notifee.displayNotification).mock.calls.map(([note]) => note);
  const timed = () =>
    jest
      .mocked(notifee.createTriggerNotification)
      .mock.calls.map(([, trigger]) => localDay((trigger as { timestamp: number }).timestamp));
  let openAppAt: (time: string) => Promise<void>;

  beforeEach(async () => {
    await startLanguages('en');
    const announced = (await accountWith(() => undefined)).cell(announcedSlot);
    openAppAt = (time) => {
      jest.clearAllMocks();
      jest.spyOn(Date, 'now').mockReturnValue(new Date(time).getTime());
      const today = time.slice(0, 10);
      const [current = [], coming = []] = [dueReminders, comingReminders].map((find) =>
        find([PASSPORT], today).map((one) => expiryAlert(one, today)),
      );
      return announceAlerts({ current, coming }, announced, notifications);
    };
  });

  test('reminders are timed for 90, 30 and 7 days before, and not shown again by the app', async () => {
    await openAppAt('2027-01-07T12:00');
    expect(timed()).toEqual(['2027-04-01', '2027-05-31', '2027-06-23']);
    await openAppAt('2027-04-01T08:00');
    expect(timed()).toEqual(['2027-04-01', '2027-05-31', '2027-06-23']);
    for (const time of ['2027-04-02T12:00', '2027-04-03T12:00']) {
      await openAppAt(time);
      expect([shown(), timed()]).toEqual([[], ['2027-05-31', '2027-06-23']]);
    }
  });

  test('a reminder that is already due is shown once, with no name or number', async () => {
    await openAppAt('2027-06-25T12:00');
    expect(shown()).toMatchObject([{ body: 'Passport, Sweden\nExpires on June 30, 2027' }]);
    await openAppAt('2027-06-26T12:00');
    expect(shown()).toEqual([]);
  });

  test('nothing is shown or timed when they are denied', async () => {
    jest
      .mocked(notifee.getNotificationSettings)
      .mockResolvedValueOnce({ authorizationStatus: AuthorizationStatus.DENIED } as never);
    await openAppAt('2027-04-02T12:00');
    expect([shown(), timed()]).toEqual([[], []]);
  });
});
