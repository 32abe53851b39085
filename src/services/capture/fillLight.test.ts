import * as Brightness from 'expo-brightness';
import { Platform } from 'react-native';

import { createScreenFillLight } from './fillLight';

let mockBrightness: number;

jest.mock('expo-brightness', () => ({
  getBrightnessAsync: jest.fn(),
  restoreSystemBrightnessAsync: jest.fn(),
  setBrightnessAsync: async (brightness: number) => void (mockBrightness = brightness),
}));
jest.useFakeTimers();

beforeEach(() => {
  mockBrightness = 0.4;
  jest.mocked(Brightness.getBrightnessAsync).mockImplementation(async () => mockBrightness);
});

it('raises the brightness to its maximum', async () => {
  createScreenFillLight().turnOn();
  await jest.runAllTimersAsync();

  expect(mockBrightness).toBe(1);
});

it("restores the user's brightness after quick switching", async () => {
  const fillLight = createScreenFillLight();

  fillLight.turnOn();
  fillLight.turnOff();
  fillLight.turnOn();
  fillLight.turnOff();
  await jest.runAllTimersAsync();

  expect(mockBrightness).toBe(0.4);
});

describe('on Android', () => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'android'));
  afterEach(() => jest.restoreAllMocks());

  it('raises a brightness that cannot be read', async () => {
    jest.mocked(Brightness.getBrightnessAsync).mockRejectedValue(new Error('SettingNotFound'));

    createScreenFillLight().turnOn();
    await jest.runAllTimersAsync();

    expect(mockBrightness).toBe(1);
  });

  it('restores the system brightness', async () => {
    const fillLight = createScreenFillLight();

    fillLight.turnOn();
    fillLight.turnOff();
    await jest.runAllTimersAsync();

    expect(Brightness.restoreSystemBrightnessAsync).toHaveBeenCalledTimes(1);
  });
});
