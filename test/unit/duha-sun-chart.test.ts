import { createSunChart, getSunLabelOrigin, MIN_FORBIDDEN_WIDTH } from '@/lib/domain/duha/sun-chart';
import { getSunStatus } from '@/lib/domain/duha/sun-status';
import { MINUTE_MS } from '@/lib/domain/time/instant';

import { computeDay, DHAKA, LONDON, TROMSO } from '../support/calculation';

const SINGAPORE = { lat: 1.2897, lon: 103.8501, tz: 'Asia/Singapore', country: 'SG' };
/** The chart's size on a screen 320 points wide. */
const WIDTH = 286;
const HORIZON_Y = 200;
const SUN_LABEL = { width: 190, height: 26 };

const DAYS = {
  Dhaka: computeDay(DHAKA, '2027-01-15'),
  'London in December': computeDay(LONDON, '2027-12-21'),
  'London in June with the shortest wait': computeDay(LONDON, '2027-06-21', { ishraqWaitMin: 10 }),
  'Singapore at the equinox': computeDay(SINGAPORE, '2027-03-20'),
  'Tromsø in January': computeDay(TROMSO, '2027-01-20'),
  'polar day': computeDay(TROMSO, '2027-06-21'),
  'polar night': computeDay(TROMSO, '2027-12-21'),
  'a day without a Duha window': computeDay(TROMSO, '2028-01-16', { ishraqWaitMin: 30 }),
};

describe.each(Object.entries(DAYS))('the chart of %s', (_name, day) => {
  const chart = createSunChart(day, WIDTH, HORIZON_Y);
  const points = chart.segments.flatMap(({ curve }) => curve);

  test('crosses the horizon at the exact sunrise', () => {
    expect(chart.getPoint(day.exact.sunrise).y).toBeCloseTo(HORIZON_Y);
  });

  test('gives both forbidden segments the minimum width', () => {
    for (const { left, right } of [chart.segments[0], chart.segments.at(-1)]) {
      expect(right - left).toBeGreaterThanOrEqual(MIN_FORBIDDEN_WIDTH);
    }
  });

  test("positions the sun over a segment until that segment's last minute", () => {
    for (const { end, left, right } of chart.segments) {
      const { x } = chart.getPoint(end - MINUTE_MS);
      expect(x).toBeGreaterThanOrEqual(left);
      expect(x).toBeLessThan(right);
    }
  });

  test("keeps the sun's label within its bounds", () => {
    const origins = points.map((sun) => getSunLabelOrigin(chart, sun, SUN_LABEL));
    expect(origins.every(({ x, y }) => x >= 0 && x + SUN_LABEL.width <= WIDTH && y >= 0)).toBe(true);
  });

  test("keeps the sun's label above the curve", () => {
    for (const sun of points) {
      const origin = getSunLabelOrigin(chart, sun, SUN_LABEL);
      const pointsUnderLabel = points.filter(({ x }) => x >= origin.x && x <= origin.x + SUN_LABEL.width);
      expect(Math.min(...pointsUnderLabel.map(({ y }) => y))).toBeGreaterThan(origin.y + SUN_LABEL.height);
    }
  });
});

test.each([
  ['Singapore at the equinox', 'Dhaka'],
  ['Dhaka', 'London in December'],
  ['London in December', 'Tromsø in January'],
])('the curve of %s peaks above that of %s', (higherName, lowerName) => {
  const getPeakY = (day) => createSunChart(day, WIDTH, HORIZON_Y).getPoint(day.exact.dhuhr).y;
  expect(getPeakY(DAYS[higherName])).toBeLessThan(getPeakY(DAYS[lowerName]));
});

test('a dahwa kubra before sunrise is not marked', () => {
  expect(createSunChart(DAYS['Tromsø in January'], WIDTH, HORIZON_Y).dahwaKubra).toBeNull();
});

describe("the sun's status in Dhaka on 2027-01-15", () => {
  test.each([
    ['05:24', '2027-01-15', { position: 'belowHorizon', degrees: 18, isMorning: false }],
    ['06:41', '2027-01-15', { position: 'belowHorizon', degrees: 1, isMorning: false }],
    ['06:42', '2027-01-15', { position: 'onHorizon', isMorning: true }],
    ['06:57', '2027-01-15', { position: 'beforeNoon', degrees: 2, isMorning: true }],
    ['12:07', '2027-01-15', { position: 'beforeNoon', degrees: 45, isMorning: true }],
    ['12:08', '2027-01-16', { position: 'afterNoon', degrees: 45, isMorning: false }],
    ['17:32', '2027-01-16', { position: 'onHorizon', isMorning: false }],
    ['17:33', '2027-01-16', { position: 'belowHorizon', isMorning: false }],
  ])('at %s, while %s is shown, is %j', (time, shownDate, expectedStatus) => {
    const instant = Date.parse(`2027-01-15T${time}+06:00`);
    expect(getSunStatus(computeDay(DHAKA, shownDate), instant)).toMatchObject(expectedStatus);
  });
});
