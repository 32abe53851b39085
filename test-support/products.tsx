import { Stack } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';

import type { ProductReport } from '@/api/generated/api';
import { CorrectionScreen } from '@/features/products/editing/CorrectionScreen';
import { RenameScreen } from '@/features/products/editing/RenameScreen';
import { ProductsScreen } from '@/features/products/history/ProductsScreen';
import { NameScreen } from '@/features/products/input/NameScreen';
import { PasteScreen } from '@/features/products/input/PasteScreen';
import { ProductScanScreen } from '@/features/products/input/ProductScanScreen';
import { ProductReportScreen } from '@/features/products/ProductReportScreen';
import type { PickerResult } from '@/services/photoPicker';

import { launchTestApp } from './app';
import { buildEntitlement } from './entitlements';
import { flushUpdates } from './interactions';
import type { MockResponse } from './server';
import { getRouteKey } from './server';

const ROUTES = {
  _layout: () => <Stack screenOptions={{ headerShown: false }} />,
  index: ProductsScreen,
  'product-scan/index': ProductScanScreen,
  'product-scan/name': NameScreen,
  'product-scan/paste': PasteScreen,
  'product/[id]/index': ProductReportScreen,
  'product/[id]/ingredients': CorrectionScreen,
  'product/[id]/name': RenameScreen,
};

export function buildProductReport(overrides: Partial<ProductReport> = {}): ProductReport {
  const { ingredients = ['Aqua', 'Glycerin'] } = overrides;
  return {
    id: '1',
    status: 'ready',
    errorCode: null,
    input: 'photo',
    query: '',
    productName: 'Clear Serum',
    brand: 'Fernhill',
    safetyStatus: 'none_found',
    checkedAt: '2027-01-09T09:00:00Z',
    createdAt: '2027-01-09T09:00:00Z',
    verdict: 'no_conflicts',
    conflictCount: 0,
    matchCount: 0,
    appliedAvoidTerms: [],
    appliedTraits: [],
    ingredientSource: 'label',
    isPartial: false,
    safetyNotices: [],
    sources: [],
    candidates: [],
    remainingCorrections: 3,
    remainingRenames: 3,
    isSaved: true,
    ingredients,
    ingredientDetails: ingredients.map((name) => ({
      name,
      roles: [],
      percentage: null,
      isActive: false,
      mayContain: false,
      isUncertain: false,
      isIrritant: false,
    })),
    ingredientsText: ingredients.join(', '),
    unreadTexts: [],
    otherText: '',
    incompleteCauses: [],
    mentionedTerms: [],
    relatedIngredients: [],
    uncheckedTerms: [],
    matches: [],
    conflicts: [],
    cautions: [],
    hasSkinProfile: true,
    ...overrides,
  };
}

interface ProductAppOptions {
  report?: Partial<ProductReport>;
  /** Keyed by method and path, as in "GET /capabilities", and optionally by "?offset=20". */
  responses?: Record<string, MockResponse>;
  pickerResult?: PickerResult;
}

/** Renders the product routes. A test can change the returned `responses` at any time. */
export async function renderProducts(initialUrl: string, options: ProductAppOptions = {}) {
  const report = buildProductReport(options.report);
  const responses: Record<string, MockResponse> = {
    'GET /avoid-terms/filters': { data: [] },
    'GET /capabilities': { data: { nameLookup: true } },
    'GET /entitlement': { data: buildEntitlement('max') },
    'GET /profile': { data: { avoidIngredients: [] } },
    'GET /product-reports': { data: { items: [report], nextOffset: null } },
    ...options.responses,
  };
  const pickPhoto = async () => options.pickerResult ?? ({ status: 'cancelled' } as const);
  const app = await launchTestApp({
    services: { labelSources: [{ icon: 'camera', getTitle: () => 'Photograph label', pickPhoto }] },
    handleRequest: (request) =>
      responses[`${getRouteKey(request)}?offset=${request.params?.offset}`] ??
      responses[getRouteKey(request)] ?? { data: report },
  });
  renderRouter(ROUTES, { initialUrl, wrapper: app.wrapper });
  await flushUpdates();

  return { ...app, responses };
}
