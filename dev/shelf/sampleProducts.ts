import type { ContainerShape } from '@/components/product/containerShapes';
import type { Placement } from '@/features/shelf/types';

export interface SampleProduct {
  name: string;
  placement: Placement;
  activeIngredients: string[];
  paoMonths: number;
  /** Null for an unopened product. */
  daysLeft: number | null;
  shape: ContainerShape;
  colors: { backdrop: string; body: string; cap: string };
}

/** Invented products. The toner and the retinol clash, and the vitamin C is near its expiry. */
export const SAMPLE_PRODUCTS: SampleProduct[] = [
  {
    name: 'Gentle gel cleanser',
    placement: 'both',
    activeIngredients: [],
    paoMonths: 12,
    daysLeft: 290,
    shape: 'pump',
    colors: { backdrop: '#D5E0D2', body: '#7FA48C', cap: '#F7F3EC' },
  },
  {
    name: 'Vitamin C serum',
    placement: 'am',
    activeIngredients: ['Ascorbic Acid'],
    paoMonths: 3,
    daysLeft: 12,
    shape: 'dropper',
    colors: { backdrop: '#F3DDBB', body: '#C27A2C', cap: '#3A332B' },
  },
  {
    name: 'Glycolic toner',
    placement: 'pm',
    activeIngredients: ['Glycolic Acid'],
    paoMonths: 12,
    daysLeft: 205,
    shape: 'bottle',
    colors: { backdrop: '#F0D8D2', body: '#D4918A', cap: '#FBF8F2' },
  },
  {
    name: 'Retinol serum',
    placement: 'pm',
    activeIngredients: ['Retinol', 'Niacinamide'],
    paoMonths: 6,
    daysLeft: 128,
    shape: 'dropper',
    colors: { backdrop: '#DCD5E8', body: '#5F5080', cap: '#CBAE80' },
  },
  {
    name: 'Daily sunscreen SPF 50',
    placement: 'am',
    activeIngredients: [],
    paoMonths: 6,
    daysLeft: 95,
    shape: 'tube',
    colors: { backdrop: '#CFE1E4', body: '#EFC75E', cap: '#FBF8F2' },
  },
  {
    name: 'Peptide night cream',
    placement: 'unsorted',
    activeIngredients: ['Peptides'],
    paoMonths: 12,
    daysLeft: null,
    shape: 'jar',
    colors: { backdrop: '#E6D9C6', body: '#4F7F84', cap: '#B79B6E' },
  },
];
