import type { Services } from "@/stores/services";

import { createAccountDeletion } from "./account/accountDeletion";
import { createAccountStores } from "./account/createAccountStores";
import { createConnectionStore } from "./connectionStore";
import { createFeedStore } from "./feed/createFeedStore";
import { createMessageStore } from "./messages/createMessageStore";
import { createNotificationStore } from "./notifications/createNotificationStore";
import { createPracticeLog } from "./practiceLog/createPracticeLog";
import { createQueryClient } from "./queryClient";
import { createRecordingStore } from "./recordings/createRecordingStore";
import { createRoomStore } from "./rooms/createRoomStore";
import { createSocialStore } from "./social/createSocialStore";
import { createSparkStore } from "./spark/createSparkStore";
import type { StoreContext } from "./storeContext";
import { createTimerStore } from "./timer/createTimerStore";
import { createToolStores } from "./tools/createToolStores";
import { createUserScope } from "./userScope";

/** Loads the state of one signed-in user from the phone's storage. It does not wait for the network. */
export async function createStores(services: Services, uid: string) {
  const scope = createUserScope(services, uid);
  const connection = createConnectionStore(scope);
  const practiceLog = await createPracticeLog(scope, connection);
  const context: StoreContext = { ...scope, connection, practiceLog };
  const timer = await createTimerStore(context);
  const timerContext = { ...context, timer };

  const [accountStores, tools, spark, notifications, recordings, social, feed, room, messages] =
    await Promise.all([
      createAccountStores(scope),
      createToolStores(timerContext),
      createSparkStore(context),
      createNotificationStore(timerContext),
      createRecordingStore(context),
      createSocialStore(context),
      createFeedStore(timerContext),
      createRoomStore(timerContext),
      createMessageStore(context),
    ]);

  return {
    uid,
    connection,
    practiceLog,
    timer,
    tools,
    spark,
    notifications,
    recordings,
    social,
    feed,
    room,
    messages,
    ...accountStores,
    accountDeletion: createAccountDeletion(context),
    queryClient: createQueryClient(context),
    dispose: scope.dispose,
  };
}

export type Stores = Awaited<ReturnType<typeof createStores>>;
