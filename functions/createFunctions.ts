import { createAccountDataFunctions } from "./accountData";
import { createBlockFunctions } from "./blocks";
import { createBuddyFunctions } from "./buddies";
import { createDiscoverFunctions } from "./discover";
import { createFeedFunctions } from "./feed";
import { createModerationFunctions } from "./moderation";
import { createNotificationFunctions } from "./notifications";
import { createPasskeyFunctions } from "./passkeys";
import { createProfileFunctions } from "./profiles";
import { createRecordingFileFunctions } from "./recordingFiles";
import { createRecordingFunctions } from "./recordings";
import { createReportFunctions } from "./reports";
import { createRoomFunctions } from "./rooms";
import { createSharedStreakFunctions } from "./sharedStreaks";
import { createSignInFunctions } from "./signIn";
import { createSparkFunctions } from "./sparks";
import { createStatsFunctions } from "./stats";
import { createThreadFunctions } from "./threads";
import { JOBS } from "./jobs";
import type { FunctionDependencies } from "./shared/dependencies";
import { createScheduledFunctions } from "./shared/job";

/** Every deployed function, by its deployed name. */
export function createFunctions(dependencies: FunctionDependencies) {
  return {
    ...createAccountDataFunctions(dependencies),
    ...createBlockFunctions(dependencies),
    ...createBuddyFunctions(dependencies),
    ...createDiscoverFunctions(dependencies),
    ...createFeedFunctions(dependencies),
    ...createModerationFunctions(dependencies),
    ...createNotificationFunctions(dependencies),
    ...createPasskeyFunctions(dependencies),
    ...createProfileFunctions(dependencies),
    ...createRecordingFileFunctions(dependencies),
    ...createRecordingFunctions(dependencies),
    ...createReportFunctions(dependencies),
    ...createRoomFunctions(dependencies),
    ...createSharedStreakFunctions(dependencies),
    ...createSignInFunctions(dependencies),
    ...createSparkFunctions(dependencies),
    ...createStatsFunctions(dependencies),
    ...createThreadFunctions(dependencies),
    ...createScheduledFunctions(dependencies, JOBS),
  };
}
