import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { getErrorMessage } from '@/i18n/errorMessage';

import { ErrorState } from './ErrorState';
import { Banner, LoadingState, SCREEN_CONTENT_STYLE } from '../ui';

const SKELETON_HEIGHT = 80;

/** The part of an RTK infinite query's result that the list reads. */
interface PagedQuery<Item> {
  data?: { pages: { items: Item[] }[] };
  error?: unknown;
  isFetching: boolean;
  hasNextPage: boolean;
  fetchNextPage: () => unknown;
  refetch: () => unknown;
}

interface PagedListProps<Item> {
  query: PagedQuery<Item>;
  header?: ReactElement;
  emptyState: ReactElement;
  renderItem: (item: Item) => ReactElement;
}

/** A virtualized list that loads the next page at its end, with loading and error states. */
export function PagedList<Item extends { id: string }>({
  query: { data, error, isFetching, hasNextPage, fetchNextPage, refetch },
  header,
  emptyState,
  renderItem,
}: PagedListProps<Item>) {
  const { t } = useTranslation();

  function renderPlaceholder() {
    if (data) return emptyState;
    if (isFetching) return <LoadingState cardHeights={Array(4).fill(SKELETON_HEIGHT)} />;
    return <ErrorState error={error} onRetry={refetch} />;
  }

  function renderFooter() {
    if (!hasNextPage) return null;
    if (!error || isFetching) return <LoadingState cardHeights={[SKELETON_HEIGHT]} />;
    const retry = { label: t('common.retry'), onPress: fetchNextPage };
    return <Banner tone="danger" message={getErrorMessage(error)} action={retry} />;
  }

  return (
    <FlatList
      data={data?.pages.flatMap(({ items }) => items)}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => renderItem(item)}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={SCREEN_CONTENT_STYLE}
      ListHeaderComponent={header}
      ListEmptyComponent={renderPlaceholder()}
      ListFooterComponent={renderFooter()}
      onEndReached={() => hasNextPage && !error && fetchNextPage()}
    />
  );
}
