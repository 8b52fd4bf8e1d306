import { type Href, router } from "expo-router";

/** A screen that was opened by a link or a notification has no history, so `fallbackHref` replaces it. */
export function navigateBack(fallbackHref: Href = "/"): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallbackHref);
}
