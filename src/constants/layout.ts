export const SCREEN_PADDING = 20;

export const radii = { card: 18, sheet: 32 };

export const CARD_SHADOW = '0 4px 14px rgba(60, 45, 25, 0.06)';

export const motion = {
  enterDurationMs: 350,
  enterOffset: 14,
  fillDurationMs: 600,
  pressedScale: 0.97,
};
