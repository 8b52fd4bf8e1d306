import { useState } from "react";

import { Button } from "@/components/ui/Button";
import { Column } from "@/components/ui/Column";
import { ErrorState } from "@/components/ui/ErrorState";
import { Section } from "@/components/ui/Section";
import { usePublicWins } from "@/hooks/feed/usePublicWins";
import type { Post } from "@/types/post";
import type { Profile } from "@/types/profile";
import { getUserMessage } from "@/utils/userMessages";

import { PostArticle } from "./PostArticle";
import { PostMenu } from "./PostMenu";

/** A profile's section of public wins. Most profiles have none, so it has no loading or empty state. */
export function PublicWins({ author }: { author: Profile }) {
  const { wins, error, retry, showMore } = usePublicWins(author.id);
  const [menuPost, setMenuPost] = useState<Post | null>(null);

  return (
    <>
      {(wins.length > 0 || error !== null) && (
        <Section title="Wins">
          <Column gap="md">
            {wins.map((win) => (
              <PostArticle key={win.id} post={win} author={author} onOpenMenu={setMenuPost} />
            ))}
            {error && <ErrorState isCompact message={getUserMessage(error)} onRetry={retry} />}
            {showMore && <Button variant="text" label="Show more wins" onPress={showMore} />}
          </Column>
        </Section>
      )}
      <PostMenu post={menuPost} onClose={() => setMenuPost(null)} />
    </>
  );
}
