import { Stack } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';

import { EditItemScreen } from '@/features/shelf/form/EditItemScreen';
import { NewItemScreen } from '@/features/shelf/form/NewItemScreen';
import { ItemScreen } from '@/features/shelf/item/ItemScreen';
import { ShelfScreen } from '@/features/shelf/list/ShelfScreen';
import { NextExpiryCard } from '@/features/shelf/NextExpiryCard';
import { ReminderSync } from '@/features/shelf/ReminderSync';

import { flushUpdates } from './interactions';
import type { ShelfApp } from './shelfApp';

function RootLayout() {
  return (
    <>
      <Stack screenOptions={{ headerShown: false }} />
      <ReminderSync />
    </>
  );
}

/** Renders the shelf's routes at `initialUrl`, with `Home` at `/`. */
export async function renderShelf(
  { wrapper }: ShelfApp,
  initialUrl = '/shelf',
  Home: () => React.ReactElement | null = NextExpiryCard,
) {
  renderRouter(
    {
      _layout: RootLayout,
      '(signed-in)/index': Home,
      '(signed-in)/shelf': ShelfScreen,
      '(signed-in)/shelf-item/new': NewItemScreen,
      '(signed-in)/shelf-item/[id]/index': ItemScreen,
      '(signed-in)/shelf-item/[id]/edit': EditItemScreen,
    },
    { initialUrl, wrapper },
  );
  await flushUpdates();
}
