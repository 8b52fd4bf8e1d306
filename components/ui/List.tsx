import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import type { ReactElement, Ref } from "react";
import { ActivityIndicator, RefreshControl, StyleSheet, View } from "react-native";

import { Banner } from "@/components/ui/Banner";
import { ErrorState } from "@/components/ui/ErrorState";
import { SkeletonRows } from "@/components/ui/SkeletonRows";
import { colors, layout, spacing } from "@/constants/designTokens";

/** Within this fraction of its height from the end, a list that is anchored to its end follows new rows. */
export const END_THRESHOLD = 0.2;

const SCROLL_ANCHORS = {
  visibleRows: undefined,
  none: { disabled: true },
  end: { startRenderingFromBottom: true, autoscrollToBottomThreshold: END_THRESHOLD },
};

type ListProps<Item> = Pick<FlashListProps<Item>, "getItemType" | "onScroll" | "onStartReached"> & {
  items: readonly Item[];
  renderItem: (item: Item, index: number) => ReactElement | null;
  getKey: (item: Item) => string;
  emptyState: ReactElement;
  /** Scrolls with the rows and stays visible in every state. */
  header?: ReactElement | null;
  hasGaps?: boolean;
  /** What stays in view when rows are added. With "none", a new first row comes into view; "end" suits a chat. */
  scrollAnchor?: keyof typeof SCROLL_ANCHORS;
  /** The first page is loading: `skeleton` is shown while `items` is empty. */
  isLoading?: boolean;
  skeleton?: ReactElement;
  /** Fills the list while `items` is empty; otherwise it follows the last row and suspends paging. */
  errorMessage?: string | null;
  /** Required with `errorMessage`. */
  onRetry?: () => void;
  onRefresh?: () => void;
  isRefreshing?: boolean;
  /** Pass it only while another page exists. */
  onLoadMore?: () => void;
  isLoadingMore?: boolean;
  ref?: Ref<FlashListRef<Item>>;
};

function ListGap() {
  return <View style={styles.gap} />;
}

/** Fills a Screen or Sheet that has `isScrollable={false}`. */
export function List<Item>({
  items,
  renderItem,
  getKey,
  emptyState,
  header,
  hasGaps = true,
  scrollAnchor = "visibleRows",
  isLoading,
  skeleton = <SkeletonRows />,
  errorMessage,
  onRetry,
  onRefresh,
  isRefreshing = false,
  onLoadMore,
  isLoadingMore,
  ...listProps
}: ListProps<Item>) {
  function renderPlaceholder() {
    if (isLoading) return skeleton;
    if (errorMessage && onRetry) return <ErrorState message={errorMessage} onRetry={onRetry} />;
    return emptyState;
  }

  function renderFooter() {
    if (items.length === 0) return null;
    if (isLoadingMore) return <ActivityIndicator aria-label="Loading more" color={colors.accent} />;
    if (errorMessage && onRetry)
      return <Banner message={errorMessage} action={{ label: "Try again", onPress: onRetry }} />;
    return null;
  }

  return (
    <View style={styles.container}>
      <FlashList
        {...listProps}
        data={items}
        keyExtractor={getKey}
        maintainVisibleContentPosition={SCROLL_ANCHORS[scrollAnchor]}
        renderItem={({ item, index }) => renderItem(item, index)}
        ItemSeparatorComponent={hasGaps ? ListGap : undefined}
        ListHeaderComponent={header}
        ListHeaderComponentStyle={styles.header}
        ListEmptyComponent={renderPlaceholder()}
        ListFooterComponent={renderFooter()}
        ListFooterComponentStyle={styles.footer}
        onEndReached={isLoading || isLoadingMore || errorMessage ? undefined : onLoadMore}
        onEndReachedThreshold={1}
        refreshControl={
          onRefresh && (
            <RefreshControl
              refreshing={isRefreshing}
              onRefresh={onRefresh}
              tintColor={colors.accent}
              colors={[colors.accent]}
              progressBackgroundColor={colors.raised}
            />
          )
        }
        indicatorStyle="white"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, items.length === 0 && styles.emptyContent]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The list extends over the parent's side padding, which puts the scroll indicator at the screen's edge.
  container: { flex: 1, marginHorizontal: -layout.screenPadding },
  content: { paddingHorizontal: layout.screenPadding, paddingBottom: spacing.lg },
  emptyContent: { flexGrow: 1 },
  header: { paddingBottom: layout.cardGap },
  footer: { paddingTop: layout.cardGap },
  gap: { height: layout.cardGap },
});
