/** SVG paths in a 100 × 100 box. Each container is centered and stands on y = 88. */
export const CONTAINER_SHAPES = {
  dropper: {
    cap: 'M46 28V16a4 4 0 0 1 8 0v12h2a2 2 0 0 1 2 2v9H42v-9a2 2 0 0 1 2-2Z',
    body: 'M44 39h12v2q10 1 10 10v32a5 5 0 0 1-5 5H39a5 5 0 0 1-5-5V51q0-9 10-10Z',
    label: { x: 39, y: 56, width: 22, height: 24 },
  },
  pump: {
    cap: 'M38 11h16a2 2 0 0 1 2 2v4h-4v6h3a2 2 0 0 1 2 2v6H43v-6a2 2 0 0 1 2-2h3v-7H37l-2 2-2-2Z',
    body: 'M42 31h16q9 0 9 10v41a6 6 0 0 1-6 6H39a6 6 0 0 1-6-6V41q0-10 9-10Z',
    label: { x: 38, y: 48, width: 24, height: 28 },
  },
  tube: {
    cap: 'M40 75h20v10a3 3 0 0 1-3 3H43a3 3 0 0 1-3-3Z',
    body: 'M32 14h36v5l-6 53q-.4 3-3 3H41q-2.6 0-3-3l-6-53Z',
    label: { x: 40, y: 32, width: 20, height: 26 },
  },
  jar: {
    cap: 'M30 42h40a3 3 0 0 1 3 3v10H27V45a3 3 0 0 1 3-3Z',
    body: 'M29 55h42q4 1 4 6v19a8 8 0 0 1-8 8H33a8 8 0 0 1-8-8V61q0-5 4-6Z',
    label: { x: 35, y: 63, width: 30, height: 17 },
  },
  bottle: {
    cap: 'M44 13h12a2 2 0 0 1 2 2v13H42V15a2 2 0 0 1 2-2Z',
    body: 'M43 28h14q8 2 8 12v44a4 4 0 0 1-4 4H39a4 4 0 0 1-4-4V40q0-10 8-12Z',
    label: { x: 39, y: 46, width: 22, height: 30 },
  },
};

export type ContainerShape = keyof typeof CONTAINER_SHAPES;
