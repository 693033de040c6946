import * as Location from 'expo-location';
import { Magnetometer } from 'expo-sensors';
import { EventEmitter } from 'node:events';

import { compass } from '@/lib/adapters/compass';

jest.mock('expo-location', () => ({
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  watchHeadingAsync: jest.fn(),
}));
jest.mock('expo-sensors', () => ({
  Magnetometer: { isAvailableAsync: jest.fn(), setUpdateInterval: jest.fn(), addListener: jest.fn() },
}));

const FIRST_READING_TIMEOUT_MS = 2000;
const FIELD_FACING_EAST = { x: -38, y: 0, z: -27 };

function createSensors({ hasMagnetometer = true, hasPermission = true } = {}) {
  const sensors = new EventEmitter();
  function addListener(eventName, listener) {
    sensors.on(eventName, listener);
    return { remove: () => sensors.off(eventName, listener) };
  }
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: hasPermission });
  Location.watchHeadingAsync.mockImplementation(async (listener) => addListener('heading', listener));
  Magnetometer.isAvailableAsync.mockResolvedValue(hasMagnetometer);
  Magnetometer.addListener.mockImplementation((listener) => addListener('field', listener));
  return sensors;
}

async function startCompass() {
  const listener = jest.fn();
  const unsubscribe = compass.subscribeToHeading(listener);
  await jest.advanceTimersByTimeAsync(0);
  return { listener, unsubscribe };
}

beforeEach(() => {
  jest.resetAllMocks();
  jest.useFakeTimers();
  jest.spyOn(console, 'warn').mockImplementation(() => {});
});
afterEach(() => jest.clearAllTimers());

describe('with location permission', () => {
  test('the magnetic heading is reported before there is a location fix', async () => {
    const sensors = createSensors();
    const { listener } = await startCompass();
    sensors.emit('heading', { magHeading: 120, trueHeading: -1, accuracy: 3 });
    expect(listener.mock.calls).toEqual([[{ magneticHeading: 120, needsCalibration: false }]]);
  });

  test.each([
    [1, true],
    [2, false],
  ])('accuracy %i sets needsCalibration to %s', async (accuracy, needsCalibration) => {
    const sensors = createSensors();
    const { listener } = await startCompass();
    sensors.emit('heading', { magHeading: 120, accuracy });
    expect(listener).toHaveBeenCalledWith({ magneticHeading: 120, needsCalibration });
  });

  test('a stationary device keeps the system heading', async () => {
    const sensors = createSensors();
    await startCompass();
    sensors.emit('heading', { magHeading: 120, accuracy: 3 });
    await jest.runAllTimersAsync();
    expect(sensors.eventNames()).toEqual(['heading']);
  });

  test('the magnetometer replaces a system heading that times out', async () => {
    const sensors = createSensors();
    await startCompass();
    await jest.advanceTimersByTimeAsync(FIRST_READING_TIMEOUT_MS);
    expect(sensors.eventNames()).toEqual(['field']);
  });

  test('the magnetometer replaces a system heading that rejects', async () => {
    const sensors = createSensors();
    Location.watchHeadingAsync.mockRejectedValue(new Error('Location services are disabled'));
    await startCompass();
    expect(sensors.eventNames()).toEqual(['field']);
  });
});

describe('without location permission', () => {
  test('no permission is requested', async () => {
    createSensors({ hasPermission: false });
    await startCompass();
    expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  });

  test.each([
    [{ x: 0, y: 38, z: -27 }, 0],
    [FIELD_FACING_EAST, 90],
    [{ x: 0, y: -38, z: -27 }, 180],
    [{ x: 38, y: 0, z: -27 }, 270],
  ])('field %j is heading %i', async (field, magneticHeading) => {
    const sensors = createSensors({ hasPermission: false });
    const { listener } = await startCompass();
    sensors.emit('field', field);
    expect(listener).toHaveBeenCalledWith({ magneticHeading, needsCalibration: false });
  });

  test.each([5, 200])('a field of %i µT needs calibration', async (fieldStrength) => {
    const sensors = createSensors({ hasPermission: false });
    const { listener } = await startCompass();
    sensors.emit('field', { x: 0, y: fieldStrength, z: 0 });
    expect(listener).toHaveBeenCalledWith({ magneticHeading: 0, needsCalibration: true });
  });

  test('a zero vector does not count as a reading', async () => {
    const sensors = createSensors({ hasPermission: false });
    const { listener } = await startCompass();
    sensors.emit('field', { x: 0, y: 0, z: 0 });
    await jest.advanceTimersByTimeAsync(FIRST_READING_TIMEOUT_MS);
    expect(listener.mock.calls).toEqual([[null]]);
  });

  test('a reading after the timeout is still reported', async () => {
    const sensors = createSensors({ hasPermission: false });
    const { listener } = await startCompass();
    await jest.advanceTimersByTimeAsync(FIRST_READING_TIMEOUT_MS);
    sensors.emit('field', FIELD_FACING_EAST);
    expect(listener).toHaveBeenLastCalledWith({ magneticHeading: 90, needsCalibration: false });
  });
});

describe.each([true, false])('unsubscribing with hasPermission %s', (hasPermission) => {
  test('stops the sensor', async () => {
    const sensors = createSensors({ hasPermission });
    const { unsubscribe } = await startCompass();
    unsubscribe();
    await jest.runAllTimersAsync();
    expect(sensors.eventNames()).toEqual([]);
  });

  test('stops a sensor that is still starting', async () => {
    const sensors = createSensors({ hasPermission });
    const unsubscribe = compass.subscribeToHeading(jest.fn());
    unsubscribe();
    await jest.runAllTimersAsync();
    expect(sensors.eventNames()).toEqual([]);
  });
});

test('a device without a magnetometer reports null at once', async () => {
  createSensors({ hasMagnetometer: false });
  const { listener } = await startCompass();
  expect(listener.mock.calls).toEqual([[null]]);
});

test('a failed availability check reports null', async () => {
  createSensors();
  Magnetometer.isAvailableAsync.mockRejectedValue(new Error('Sensor service is unavailable'));
  const { listener } = await startCompass();
  expect(listener.mock.calls).toEqual([[null]]);
});
