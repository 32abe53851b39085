import type { ContainerShape } from '@/components/product/containerShapes';
import type { Placement, ShelfItem } from '@/features/shelf/types';

export interface SampleProduct {
  name: string;
  placement: Placement;
  /** Null for an unopened product. */
  daysSinceOpened: number | null;
  fields: Partial<ShelfItem>;
  shape: ContainerShape;
  colors: { backdrop: string; body: string; cap: string };
}

/**
 * Invented products. The toner and the retinol alternate, the spot gel clashes with the vitamin C,
 * the sunscreen is near its expiry, and the barrier cream has fragrance allergens.
 */
export const SAMPLE_PRODUCTS: SampleProduct[] = [
  {
    name: 'Gentle gel cleanser',
    placement: 'both',
    daysSinceOpened: 75,
    fields: { paoMonths: 12 },
    shape: 'pump',
    colors: { backdrop: '#D5E0D2', body: '#7FA48C', cap: '#F7F3EC' },
  },
  {
    name: 'Vitamin C serum',
    placement: 'am',
    daysSinceOpened: 10,
    fields: { paoMonths: 3, activeIngredients: ['Ascorbic Acid'] },
    shape: 'dropper',
    colors: { backdrop: '#F3DDBB', body: '#C27A2C', cap: '#3A332B' },
  },
  {
    name: 'Clearing spot gel',
    placement: 'am',
    daysSinceOpened: 40,
    fields: { paoMonths: 12, activeIngredients: ['Benzoyl Peroxide'], zones: ['chin'] },
    shape: 'tube',
    colors: { backdrop: '#DADDE3', body: '#6E7686', cap: '#FBF8F2' },
  },
  {
    name: 'Salicylic toner',
    placement: 'pm',
    daysSinceOpened: 45,
    fields: {
      paoMonths: 12,
      activeIngredients: ['Salicylic Acid'],
      zones: ['forehead', 'nose'],
      schedule: { weekdays: ['mon', 'thu'], intro: null },
    },
    shape: 'bottle',
    colors: { backdrop: '#F0D8D2', body: '#D4918A', cap: '#FBF8F2' },
  },
  {
    name: 'Retinol night serum',
    placement: 'pm',
    daysSinceOpened: 60,
    fields: {
      paoMonths: 6,
      activeIngredients: ['Retinol'],
      zones: ['left_cheek', 'right_cheek'],
      schedule: { weekdays: ['tue', 'sat'], intro: null },
    },
    shape: 'dropper',
    colors: { backdrop: '#DCD5E8', body: '#5F5080', cap: '#CBAE80' },
  },
  {
    name: 'Barrier cream',
    placement: 'pm',
    daysSinceOpened: 30,
    fields: {
      paoMonths: 12,
      ingredientNames: ['Aqua', 'Glycerin', 'Ceramide NP', 'Lanolin', 'Parfum', 'Linalool'],
      irritantNames: ['Lanolin', 'Parfum', 'Linalool'],
    },
    shape: 'jar',
    colors: { backdrop: '#EFE3DA', body: '#C9A58C', cap: '#FBF8F2' },
  },
  {
    name: 'Daily sunscreen SPF 50',
    placement: 'am',
    daysSinceOpened: 170,
    fields: { paoMonths: 6 },
    shape: 'tube',
    colors: { backdrop: '#CFE1E4', body: '#EFC75E', cap: '#FBF8F2' },
  },
  {
    name: 'Peptide night cream',
    placement: 'unsorted',
    daysSinceOpened: null,
    fields: { paoMonths: 12, activeIngredients: ['Peptides'] },
    shape: 'jar',
    colors: { backdrop: '#E6D9C6', body: '#4F7F84', cap: '#B79B6E' },
  },
];
