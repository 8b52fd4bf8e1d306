import type { FlashListRef } from "@shopify/flash-list";
import { useRef, useState } from "react";

import { ConnectionBanner } from "@/components/sync/ConnectionBanner";
import { Column } from "@/components/ui/Column";
import { Divider } from "@/components/ui/Divider";
import { List } from "@/components/ui/List";
import { Screen } from "@/components/ui/Screen";
import { SkeletonRows } from "@/components/ui/SkeletonRows";
import { controlSizes } from "@/constants/designTokens";
import type { FeedRow } from "@/domain/feed";
import { useFeedScreen } from "@/hooks/feed/useFeedScreen";
import { useHasBuddies } from "@/hooks/feed/useHasBuddies";
import { useToday } from "@/hooks/useToday";
import type { LocalDate } from "@/types/common";
import type { Post } from "@/types/post";
import { formatRelativeDate } from "@/utils/formatDate";

import { ComposerLink } from "./ComposerLink";
import { EmptyFeed } from "./EmptyFeed";
import { FeedHeader } from "./FeedHeader";
import { NewBuddyRow } from "./NewBuddyRow";
import { NewPostsPill } from "./NewPostsPill";
import { NoBuddiesState } from "./NoBuddiesState";
import { PostArticle } from "./PostArticle";
import { PostMenu } from "./PostMenu";
import { PracticingNowCard } from "./PracticingNowCard";

function DateDivider({ date }: { date: LocalDate }) {
  return <Divider label={formatRelativeDate(date, useToday())} />;
}

export function FeedScreen() {
  const feed = useFeedScreen();
  const hasBuddies = useHasBuddies();
  const listRef = useRef<FlashListRef<FeedRow>>(null);
  const [menuPost, setMenuPost] = useState<Post | null>(null);

  function renderRow(row: FeedRow) {
    switch (row.kind) {
      case "date":
        return <DateDivider date={row.id} />;
      case "newBuddy":
        return <NewBuddyRow buddy={row.author} createdAt={row.createdAt} />;
      case "post":
        return <PostArticle post={row.post} author={row.author} onOpenMenu={setMenuPost} />;
    }
  }

  function showNewPosts(): void {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
    feed.refresh();
  }

  return (
    <Screen header={<FeedHeader />} isScrollable={false}>
      <ConnectionBanner message="You’re offline. This is your saved feed." />
      <Column isFlexible>
        <List
          ref={listRef}
          items={feed.rows}
          renderItem={renderRow}
          getKey={(row) => row.id}
          getItemType={(row) => (row.kind === "post" ? row.post.kind : row.kind)}
          scrollAnchor="none"
          header={
            <Column gap="md">
              <ComposerLink />
              <PracticingNowCard />
              {hasBuddies === false && feed.rows.length > 0 && <NoBuddiesState isCompact />}
            </Column>
          }
          emptyState={<EmptyFeed />}
          isLoading={feed.isLoading}
          skeleton={<SkeletonRows count={3} bodyHeight={controlSizes.multilineField} />}
          errorMessage={feed.errorMessage}
          onRetry={feed.retry}
          isRefreshing={feed.isRefreshing}
          onRefresh={feed.refresh}
          isLoadingMore={feed.isLoadingMore}
          onLoadMore={feed.loadMore}
        />
        {feed.hasNewPosts && <NewPostsPill onPress={showNewPosts} />}
      </Column>
      <PostMenu post={menuPost} onClose={() => setMenuPost(null)} />
    </Screen>
  );
}
