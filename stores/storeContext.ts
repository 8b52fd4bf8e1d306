import type { ConnectionState } from "./connectionStore";
import type { PracticeLog } from "./practiceLog/createPracticeLog";
import type { ReadonlyStore } from "./readonlyStore";
import type { UserScope } from "./userScope";

/** What each feature's store is built from. */
export interface StoreContext extends UserScope {
  connection: ReadonlyStore<ConnectionState>;
  practiceLog: PracticeLog;
}
