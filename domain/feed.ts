import type { LocalDate } from "@/types/common";
import type { FeedItem, FeedPage } from "@/types/feed";

import { toLocalDate } from "./calendar";

export type FeedRow = FeedItem | { kind: "date"; id: LocalDate };

/** A session card moves to the top when practice is added, so two pages can hold it. */
export function listPageItems(pages: readonly FeedPage[]): FeedItem[] {
  const items = pages.flatMap((page) => page.items);
  return items.filter((item, index) => items.findIndex(({ id }) => id === item.id) === index);
}

/** Puts a date row before the first item of each date. `items` are ordered by time. */
export function listFeedRows(items: readonly FeedItem[], timeZone: string): FeedRow[] {
  const rows: FeedRow[] = [];
  let previousDate: LocalDate | null = null;
  for (const item of items) {
    const date = toLocalDate(new Date(item.createdAt), timeZone);
    if (date !== previousDate) rows.push({ kind: "date", id: date });
    rows.push(item);
    previousDate = date;
  }
  return rows;
}
