import { Stack } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';

import type { Plan, PlanStep, ProductType, Suggestion } from '@/api/generated/api';
import { PlannerScreen } from '@/features/planner/form/PlannerScreen';
import { RoutineScreen } from '@/features/planner/list/RoutineScreen';
import { PlanScreen } from '@/features/planner/result/PlanScreen';
import { NewItemScreen } from '@/features/shelf/form/NewItemScreen';
import { ItemScreen } from '@/features/shelf/item/ItemScreen';
import { WEEKDAYS } from '@/features/shelf/types';
import { NativeDatePicker } from '@/services/shelf/DatePicker';

import { launchTestApp } from './app';
import { buildEntitlement } from './entitlements';
import { flushUpdates } from './interactions';
import type { MockResponse } from './server';
import { getRouteKey } from './server';

const ROUTES = {
  _layout: () => <Stack screenOptions={{ headerShown: false }} />,
  index: RoutineScreen,
  routine: RoutineScreen,
  planner: PlannerScreen,
  'shelf-item/new': NewItemScreen,
  'plan/[id]': PlanScreen,
  'shelf-item/[id]': ItemScreen,
};

export function buildSuggestion(name: string, estPrice: number, isEstimate = true): Suggestion {
  return {
    id: 0,
    name,
    estPrice,
    isEstimate,
    ingredients: [],
    irritants: [],
    helpfulIngredients: [],
    aggravatingIngredients: [],
    sources: [],
    safetyStatus: null,
  };
}

export function buildStep(
  slot: PlanStep['slot'],
  productType: ProductType,
  suggestions: Suggestion[],
): PlanStep {
  return {
    slot,
    order: 1,
    productId: productType,
    productType,
    zones: ['nose'],
    familyId: productType === 'retinoid' ? 'retinoid' : null,
    keywords: [],
    weekdays: productType === 'retinoid' ? ['tue', 'sat'] : [...WEEKDAYS],
    intro: productType === 'retinoid' ? { weekdays: ['sat'], weekCount: 2 } : null,
    instruction: 'Apply a thin layer.',
    reason: 'Your nose scores 74 for round pores.',
    caution: productType === 'retinoid' ? "Not advised if you're pregnant." : null,
    suggestions: suggestions.map((suggestion, id) => ({ ...suggestion, id })),
  };
}

export function buildPlan(overrides: Partial<Plan> = {}): Plan {
  const cleanser = buildSuggestion('Gel cleanser', 5.1);
  const retinoid = { ...buildSuggestion('Retinol serum', 12.2), ingredients: ['Retinol'] };
  return {
    id: '1',
    status: 'ready',
    errorCode: null,
    kind: 'full',
    slots: 'both',
    budget: 20,
    currency: 'USD',
    productTypes: [],
    avoid: [],
    depth: 'standard',
    totalCost: 17.3,
    overBudgetAmount: 0,
    completedSearchCount: 0,
    totalSearchCount: 0,
    isSaved: true,
    createdAt: '2027-01-09T09:00:00Z',
    products: [
      {
        ...cleanser,
        id: 'cleanser',
        productType: 'cleanser',
        slots: 'am',
        familyId: null,
        keywords: [],
      },
      {
        ...retinoid,
        id: 'retinoid',
        productType: 'retinoid',
        slots: 'pm',
        familyId: 'retinoid',
        keywords: [],
      },
    ],
    steps: [buildStep('am', 'cleanser', [cleanser]), buildStep('pm', 'retinoid', [retinoid])],
    notes: [],
    unmetTypes: [],
    excludedProducts: [],
    appliedAvoidTerms: [],
    hasSkinProfile: true,
    ...overrides,
  };
}

interface PlannerAppOptions {
  plan?: Partial<Plan>;
  /** Keyed by method and path, as in "GET /capabilities". */
  responses?: Record<string, MockResponse>;
}

/** Renders the planner routes. A test can change the returned `responses` at any time. */
export async function renderPlanner(initialUrl: string, options: PlannerAppOptions = {}) {
  const plan = buildPlan(options.plan);
  const responses: Record<string, MockResponse> = {
    'GET /avoid-terms/filters': { data: [] },
    'GET /capabilities': { data: { deepResearch: true } },
    'GET /entitlement': { data: buildEntitlement('max') },
    'GET /plans': { data: { items: [plan], nextOffset: null } },
    'GET /profile': { data: { budgetMonthly: 45, currency: 'USD', avoidIngredients: [] } },
    'POST /avoid-terms/resolve': { data: [] },
    ...options.responses,
  };
  const app = await launchTestApp({
    handleRequest: (request) => responses[getRouteKey(request)] ?? { data: plan },
    services: { DatePicker: NativeDatePicker },
  });
  renderRouter(ROUTES, { initialUrl, wrapper: app.wrapper });
  await flushUpdates();

  return { ...app, responses };
}
