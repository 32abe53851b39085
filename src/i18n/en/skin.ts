export const skin = {
  zones: {
    forehead: 'Forehead',
    nose: 'Nose',
    left_cheek: 'Left cheek',
    right_cheek: 'Right cheek',
    chin: 'Chin',
  },
  areas: {
    forehead: 'forehead',
    nose: 'nose',
    left_cheek: 'left cheek',
    right_cheek: 'right cheek',
    chin: 'chin',
    // A word joiner prevents a line break. The heading font has no non-breaking hyphen.
    tZone: 'T-\u2060zone',
    cheeks: 'cheeks',
    face: 'whole face',
  },
  metrics: {
    poreSize: 'Pores',
    oil: 'Oil',
    redness: 'Redness',
    darkSpots: 'Dark spots',
    breakouts: 'Breakouts',
    blackheads: 'Blackheads',
  },
  band: { minimal: 'Barely visible', mild: 'Mild', moderate: 'Moderate', marked: 'Marked' },
  poreTypes: {
    oil_prone: 'Oil-prone',
    firmness_related: 'Firmness-related',
    mixed: 'Mixed',
    none: 'No pore type',
  },
} as const;
