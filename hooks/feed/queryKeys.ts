export const FEED_QUERY_KEY = ["feed"] as const;
export const PUBLIC_WINS_QUERY_KEY = ["publicWins"] as const;
export const REACTIONS_QUERY_KEY = ["postReactions"] as const;

export function getPostQueryKey(postId: string) {
  return ["post", postId] as const;
}

export function getReactionsQueryKey(postId: string) {
  return [...REACTIONS_QUERY_KEY, postId] as const;
}
