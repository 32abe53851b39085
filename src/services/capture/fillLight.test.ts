import { createScreenFillLight } from './fillLight';

let mockBrightness: number;

jest.mock('expo-brightness', () => ({
  getBrightnessAsync: async () => mockBrightness,
  setBrightnessAsync: async (brightness: number) => void (mockBrightness = brightness),
}));
jest.useFakeTimers();

beforeEach(() => {
  mockBrightness = 0.4;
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
