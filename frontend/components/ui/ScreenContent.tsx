import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, ReactNode, Ref } from 'react';
import { RefreshControl, type RefreshControlProps, ScrollView, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { usePalette } from '@/hooks/useTheme';
import type { PagedQuery } from '@/services/api/pagination';
import { GUTTER } from '@/theme/tokens';

import { Skeleton, SkeletonRows } from './Skeleton';

const CONTENT_STYLE = { paddingHorizontal: GUTTER, paddingBottom: 24 };

function useRefreshControl(): ReactElement<RefreshControlProps> {
  const { accent, control } = usePalette();
  return (
    <RefreshControl
      {...usePullToRefresh()}
      colors={[accent]}
      tintColor={accent}
      progressBackgroundColor={control}
    />
  );
}

/** Scrolling content with gutters, 12 points between children and pull to refresh. */
export function ScreenScrollView({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView
      contentContainerStyle={[CONTENT_STYLE, { gap: 12 }]}
      keyboardShouldPersistTaps="handled"
      refreshControl={useRefreshControl()}
    >
      {children}
    </ScrollView>
  );
}

function RowGap(): ReactElement {
  return <View className="h-2.5" />;
}

export interface ScreenListProps<Item> extends FlashListProps<Item> {
  ref?: Ref<FlashListRef<Item>>;
  /** An infinite query whose next page loads at the end of the list. */
  pagination?: PagedQuery<unknown>;
}

/** A FlashList with gutters and pull to refresh. */
export function ScreenList<Item>({
  pagination,
  ...listProps
}: ScreenListProps<Item>): ReactElement {
  // The keyboard covers the list's end, and automaticallyAdjustKeyboardInsets is iOS only.
  const keyboardHeight = useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));

  function loadNextPage(): void {
    if (pagination?.hasNextPage && !pagination.isFetching) pagination.fetchNextPage();
  }

  return (
    <FlashList
      contentContainerStyle={{
        ...CONTENT_STYLE,
        paddingBottom: CONTENT_STYLE.paddingBottom + keyboardHeight,
      }}
      ItemSeparatorComponent={RowGap}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      // The default would scroll past rows that a refetch or a search inserts at the top.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={useRefreshControl()}
      onEndReached={loadNextPage}
      ListFooterComponent={
        pagination?.isFetchingNextPage ? (
          <Skeleton isInline>
            <SkeletonRows rowCount={1} />
          </Skeleton>
        ) : null
      }
      {...listProps}
    />
  );
}
