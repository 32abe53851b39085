import { useLocalSearchParams } from 'expo-router';
import { useSelector } from 'react-redux';

import { selectPlacement, selectShelfItem, type ShelfRootState } from '../shelfSlice';

/** The item that the route's `id` names. `item` is undefined if the shelf does not hold it. */
export function useRouteItem() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const item = useSelector((state: ShelfRootState) => selectShelfItem(state, id));
  const placement = useSelector((state: ShelfRootState) => selectPlacement(state, id));
  return { item, placement };
}
