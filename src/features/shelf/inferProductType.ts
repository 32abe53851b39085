import type { ProductType } from '@/api/generated/api';
import { normalizeName } from '@/features/ingredients/normalizeName';

/** The first match wins: a "cream cleanser" is a cleanser, and a "day cream SPF 30" a sunscreen. */
const TYPE_PATTERNS: [ProductType, RegExp][] = [
  ['cleanser', /\b(cleans\w*|(face)?wash|micellar|soap|nettoyant)\b/],
  ['sunscreen', /\b(spf\d*|sun ?(screen|block|cream|fluid|lotion|stick))\b/],
  ['mask', /\b(mask|masque)\b/],
  ['toner', /\b(toner|tonic|toning|essence|mist)\b/],
  ['exfoliant', /\b(exfolia\w*|peel\w*|scrub|leave on liquid)\b/],
  ['serum', /\b(serum|ampoule|booster|drops)\b/],
  ['spot_treatment', /\b(spot|blemish|azelaic|benzoyl)\b/],
  ['moisturizer', /\b(moisturi[sz]\w*|cream|creme|lotion|balm|emulsion|water gel)\b/],
];

/** Products for these areas fill no step of a face routine. */
const OTHER_AREA_PATTERN = /\b(eyes?|lips?|hands?|foot|hair)\b/;

/** Returns the type that a product's `name` states, or null if it states none. */
export function inferProductType(name: string): ProductType | null {
  const words = normalizeName(name);
  if (OTHER_AREA_PATTERN.test(words)) return null;
  return TYPE_PATTERNS.find(([, pattern]) => pattern.test(words))?.[0] ?? null;
}
