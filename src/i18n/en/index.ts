import { account, accountErrors } from './account';
import { billing, billingErrors } from './billing';
import { common, commonErrors } from './common';
import { comparison } from './comparison';
import { home } from './home';
import { planner, plannerErrors } from './planner';
import { products, productsErrors } from './products';
import { progress } from './progress';
import { report } from './report';
import { routine } from './routine';
import { scan, scanErrors } from './scan';
import { shelf, shelfErrors } from './shelf';
import { skin } from './skin';

export const en = {
  account,
  billing,
  common,
  comparison,
  home,
  planner,
  products,
  progress,
  report,
  routine,
  scan,
  shelf,
  skin,
  /** Keyed by error code. */
  errors: {
    ...commonErrors,
    ...accountErrors,
    ...billingErrors,
    ...plannerErrors,
    ...productsErrors,
    ...scanErrors,
    ...shelfErrors,
  },
} as const;
