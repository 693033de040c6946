import { clamp, createRange } from '../math';
import { getDahwaKubra } from './dahwa-kubra';
import { hasDuhaWindow, listMorningSegments, type MorningSegment } from './morning';
import { getHorizonAltitude } from './sun-status';
import type { DayTimes } from '../prayer/day-times';
import { getSunAltitude } from '../sun/sun-altitude';
import type { Instant } from '../time/instant';

/** On a linear time axis, the 5 minutes of zawal are 2 to 4 points wide on a phone. */
export const MIN_FORBIDDEN_WIDTH = 12;
const SIDE_PADDING = 26;
/** Reserved above the highest possible curve, for the sun and its label. */
const TOP_PADDING = 62;
const ZENITH_ALTITUDE = 90;
const SAMPLES_PER_SEGMENT = 24;
const LABEL_MARGIN = 8;
const SUN_LABEL_OFFSET = 28;

/** In points, from the chart's top left corner. */
export interface Point {
  x: number;
  y: number;
}

export interface ChartSegment extends MorningSegment {
  left: number;
  right: number;
  curve: Point[];
}

/** The sun's altitude against time, from sunrise to Dhuhr. */
export interface SunChart {
  width: number;
  horizonY: number;
  segments: ChartSegment[];
  /** Spans the Ishraq and Chasht segments. Null if both are empty. */
  duhaWindow: { left: number; right: number; durationMs: number } | null;
  /** From Dhuhr to the right edge. */
  afternoonCurve: Point[];
  /** Null if dahwa kubra precedes sunrise. */
  dahwaKubra: Point | null;
  getPoint(instant: Instant): Point;
}

function interpolate(from: number, to: number, fraction: number): number {
  return from + (to - from) * fraction;
}

/** Piecewise linear: the forbidden segments are widened on the axis itself, so the sun is always over its segment. */
function createTimeScale({ shown }: DayTimes, width: number): (instant: Instant) => number {
  const { sunrise, ishraqStart, zawalStart, dhuhr } = shown;
  const sunriseX = SIDE_PADDING;
  const dhuhrX = width - SIDE_PADDING;
  const getLinearX = (instant: Instant) => interpolate(sunriseX, dhuhrX, (instant - sunrise) / (dhuhr - sunrise));
  const ishraqX = Math.max(getLinearX(ishraqStart), sunriseX + MIN_FORBIDDEN_WIDTH);
  const zawalX = Math.min(getLinearX(zawalStart), dhuhrX - MIN_FORBIDDEN_WIDTH);

  return (instant) => {
    const getFraction = (start: Instant, end: Instant) => (instant - start) / (end - start);
    if (instant < sunrise || instant >= dhuhr) return getLinearX(instant);
    if (instant < ishraqStart) return interpolate(sunriseX, ishraqX, getFraction(sunrise, ishraqStart));
    if (instant < zawalStart) return interpolate(ishraqX, zawalX, getFraction(ishraqStart, zawalStart));
    return interpolate(zawalX, dhuhrX, getFraction(zawalStart, dhuhr));
  };
}

/** Linear within a day. The peak's height grows with the square root of its altitude, so a low sun stays legible. */
function createAltitudeScale(day: DayTimes, horizonY: number): (altitude: number) => number {
  const horizonAltitude = getHorizonAltitude(day);
  const altitudeRange = getSunAltitude(day.exact.dhuhr, day.sunCoordinates) - horizonAltitude;
  const heightFraction = Math.sqrt(altitudeRange / (ZENITH_ALTITUDE - horizonAltitude));
  const peakY = interpolate(horizonY, TOP_PADDING, heightFraction);
  return (altitude) => interpolate(horizonY, peakY, (altitude - horizonAltitude) / altitudeRange);
}

export function createSunChart(day: DayTimes, width: number, horizonY: number): SunChart {
  const { sunrise, ishraqStart, zawalStart, dhuhr } = day.shown;
  const getX = createTimeScale(day, width);
  const getY = createAltitudeScale(day, horizonY);
  const dahwaKubra = getDahwaKubra(day);
  const paddingDurationMs = ((dhuhr - sunrise) * SIDE_PADDING) / (width - 2 * SIDE_PADDING);

  function getPoint(instant: Instant): Point {
    return { x: getX(instant), y: getY(getSunAltitude(instant, day.sunCoordinates)) };
  }

  function sampleCurve(start: Instant, end: Instant): Point[] {
    const fractions = createRange(0, SAMPLES_PER_SEGMENT).map((index) => index / (SAMPLES_PER_SEGMENT - 1));
    return fractions.map((fraction) => getPoint(interpolate(start, end, fraction)));
  }

  return {
    width,
    horizonY,
    segments: listMorningSegments(day).map((segment) => ({
      ...segment,
      left: getX(segment.start),
      right: getX(segment.end),
      curve: sampleCurve(segment.start, segment.end),
    })),
    duhaWindow: hasDuhaWindow(day)
      ? { left: getX(ishraqStart), right: getX(zawalStart), durationMs: zawalStart - ishraqStart }
      : null,
    afternoonCurve: sampleCurve(dhuhr, dhuhr + paddingDurationMs),
    dahwaKubra: dahwaKubra.isBeforeSunrise ? null : getPoint(dahwaKubra.at),
    getPoint,
  };
}

/** The top left corner of a label that is above `sun`, inside the chart and clear of the curve. */
export function getSunLabelOrigin(chart: SunChart, sun: Point, label: { width: number; height: number }): Point {
  const left = clamp(sun.x - label.width / 2, LABEL_MARGIN, chart.width - LABEL_MARGIN - label.width);
  const curvePoints = chart.segments.flatMap(({ curve }) => curve).filter(({ x }) => x <= left + label.width);
  const bottom = Math.min(sun.y - SUN_LABEL_OFFSET, ...curvePoints.map(({ y }) => y - LABEL_MARGIN));
  return { x: left, y: bottom - label.height };
}
