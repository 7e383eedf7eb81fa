import { getWeekDates } from '#domain/time.js';
import { formatWeek } from '../../src/screens/Visits/formatWeek.js';
import {
  describeDistance,
  findPartnerCoordinates,
} from '../../src/screens/Visits/visitLocations.js';

test.each([
  ['2025-03-10', '9 – 15 March'],
  ['2025-04-01', '30 Mar – 5 Apr'],
  ['2024-11-05', '3 – 9 November 2024'],
])('the week of %s is shown as %s', (date, expected) => {
  expect(formatWeek(getWeekDates(date), '2025-03-10')).toBe(expected);
});

test.each([
  [{ latitude: 0.001, longitude: 0 }, '111 m from the planned location'],
  [{ latitude: 0.1, longitude: 0 }, '11.1 km from the planned location'],
  [null, null],
])('the distance of %j from 0, 0 is %j', (coordinates, expected) => {
  expect(describeDistance({ plannedLat: 0, plannedLng: 0 }, coordinates)).toBe(
    expected,
  );
});

test('a partner without a planned location is located by its last check-in', () => {
  const visits = [
    { partnerId: 'delta', plannedLat: null, checkInLat: 23, checkInLng: 90 },
    { partnerId: 'other', plannedLat: 24, plannedLng: 91, checkInLat: null },
  ];

  expect(findPartnerCoordinates(visits, 'delta')).toEqual({
    latitude: 23,
    longitude: 90,
  });
});
