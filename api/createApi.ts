import { createAccountDataApi } from "./accountData";
import { createAuthApi } from "./auth";
import { createAvatarsApi } from "./avatars";
import { createBlocksApi } from "./blocks";
import { createBuddiesApi } from "./buddies";
import { createCommentsApi } from "./comments";
import { createDiscoverApi } from "./discover";
import { createFeedApi } from "./feed";
import type { FirebaseClients } from "./firebaseClients";
import { createHistoryApi } from "./history";
import { createMusiciansApi } from "./musicians";
import { createPasskeysApi } from "./passkeys";
import { createPostsApi } from "./posts";
import { createProfilesApi } from "./profiles";
import { createPushTokensApi } from "./pushTokens";
import { createRecordingsApi } from "./recordings";
import { createReportsApi } from "./reports";
import { createRoomsApi } from "./rooms";
import { createSharedStreaksApi } from "./sharedStreaks";
import { createSparksApi } from "./sparks";
import { createThreadsApi } from "./threads";
import { createUserDataApi } from "./userData";

export function createApi(firebase: FirebaseClients) {
  return {
    accountData: createAccountDataApi(firebase),
    auth: createAuthApi(firebase),
    avatars: createAvatarsApi(firebase),
    blocks: createBlocksApi(firebase),
    buddies: createBuddiesApi(firebase),
    comments: createCommentsApi(firebase),
    discover: createDiscoverApi(firebase),
    feed: createFeedApi(firebase),
    history: createHistoryApi(firebase),
    musicians: createMusiciansApi(firebase),
    passkeys: createPasskeysApi(firebase),
    posts: createPostsApi(firebase),
    profiles: createProfilesApi(firebase),
    pushTokens: createPushTokensApi(firebase),
    recordings: createRecordingsApi(firebase),
    reports: createReportsApi(firebase),
    rooms: createRoomsApi(firebase),
    sharedStreaks: createSharedStreaksApi(firebase),
    sparks: createSparksApi(firebase),
    threads: createThreadsApi(firebase),
    userData: createUserDataApi(firebase),
  };
}

export type Api = ReturnType<typeof createApi>;
