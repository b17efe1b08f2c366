import { buildRoom, GUEST, HOST } from '../../../tests/support/roomBuilders.js';
import { listEditableSeats, roomCodeSchema } from './room.js';

test.each(['cdf346', ' CDF 346 ', 'https://quibble.test/join/CDF346'])(
  'parses the code %p',
  (text) => {
    expect(roomCodeSchema.parse(text)).toBe('CDF346');
  },
);

test.each(['', 'CDF34', 'CDF3467', 'CDF34?', undefined])('refuses the code %p', (text) => {
  expect(roomCodeSchema.safeParse(text).success).toBe(false);
});

test('lets the host edit their own seat and the free ones', () => {
  expect(listEditableSeats({ room: buildRoom(), userId: HOST.id })).toEqual([0, 2]);
});

test('lets a guest edit their own seat only', () => {
  expect(listEditableSeats({ room: buildRoom(), userId: GUEST.id })).toEqual([1]);
});
