import { router } from 'expo-router';

export function openShelfItem(id: string): void {
  router.navigate({ pathname: '/shelf-item/[id]', params: { id } });
}

export function openShelfItemForm(id: string): void {
  router.navigate({ pathname: '/shelf-item/[id]/edit', params: { id } });
}
