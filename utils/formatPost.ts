import { millisecondsInHour, millisecondsInMinute } from "date-fns/constants";

import { toLocalDate } from "@/domain/calendar";
import { sumDurationSec } from "@/domain/practiceSummary";
import type { Post } from "@/types/post";

import { formatRelativeDate } from "./formatDate";
import { formatDuration } from "./formatDuration";

/** The scheme is the one in app.config.ts. */
const POST_LINK_PREFIX = "sostenuto://posts/";

/** "Just now", "5 min ago" or "3 h ago" on the same date, then as formatRelativeDate. */
export function formatAge(instant: number, now: Date, timeZone: string): string {
  const ageMs = now.getTime() - instant;
  if (ageMs < millisecondsInMinute) return "Just now";
  if (ageMs < millisecondsInHour) return `${Math.floor(ageMs / millisecondsInMinute)} min ago`;
  const date = toLocalDate(new Date(instant), timeZone);
  const today = toLocalDate(now, timeZone);
  return date === today ? `${Math.floor(ageMs / millisecondsInHour)} h ago` : formatRelativeDate(date, today);
}

interface ShareTextInput {
  post: Post;
  authorName: string;
  viewerId: string;
}

/** Another user's buddies-only post is shared as its link alone, which opens only for those who may read it. */
export function formatShareText({ post, authorName, viewerId }: ShareTextInput): string {
  const url = `${POST_LINK_PREFIX}${post.id}`;
  if (post.authorId !== viewerId && post.visibility !== "public") return url;
  const summary =
    post.kind === "win"
      ? `“${post.text}” – ${authorName} on Sostenuto`
      : `${authorName} practiced for ${formatDuration(sumDurationSec(post.entries))} with Sostenuto`;
  return `${summary}\n${url}`;
}
