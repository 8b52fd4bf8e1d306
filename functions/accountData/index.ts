import { secondsInHour } from "date-fns/constants";

import { createCallable } from "@/functions/shared/callable";
import type { FunctionDependencies } from "@/functions/shared/dependencies";
import type { Job } from "@/functions/shared/job";
import type { RateLimit } from "@/functions/shared/rateLimit";
import {
  deleteAccountContract,
  exportAccountJsonContract,
  exportSessionsCsvContract,
} from "@/types/accountData";

import { deleteAccount } from "./deleteAccount";
import { exportAccountJson } from "./exportAccountJson";
import { exportSessionsCsv } from "./exportSessionsCsv";
import { purgeDeletedAccounts } from "./purgeAccount";

/** It counts chunks, so one export can hold 200 times EXPORT_CHUNK_SIZE records. */
const EXPORT_RATE_LIMIT: RateLimit = { maxCount: 200, windowSec: secondsInHour };
const DELETION_RATE_LIMIT: RateLimit = { maxCount: 10, windowSec: secondsInHour };

export function createAccountDataFunctions(dependencies: FunctionDependencies) {
  return {
    exportAccountJson: createCallable(
      dependencies,
      exportAccountJsonContract,
      EXPORT_RATE_LIMIT,
      exportAccountJson,
    ),
    exportSessionsCsv: createCallable(
      dependencies,
      exportSessionsCsvContract,
      EXPORT_RATE_LIMIT,
      exportSessionsCsv,
    ),
    deleteAccount: createCallable(dependencies, deleteAccountContract, DELETION_RATE_LIMIT, (_, caller) =>
      deleteAccount(dependencies, caller.id),
    ),
  };
}

export const ACCOUNT_DATA_JOBS: Job[] = [
  { name: "purgeDeletedAccounts", schedule: "every 15 minutes", run: purgeDeletedAccounts },
];
