import { createCallable, createPublicCallable } from "@/functions/shared/callable";
import type { FunctionDependencies } from "@/functions/shared/dependencies";
import type { RateLimit } from "@/functions/shared/rateLimit";
import {
  finishPasskeyRegistrationContract,
  finishPasskeySignInContract,
  listPasskeysContract,
  removePasskeyContract,
  startPasskeyRegistrationContract,
  startPasskeySignInContract,
} from "@/types/passkey";

import { finishPasskeyRegistration, startPasskeyRegistration } from "./passkeyRegistration";
import { finishPasskeySignIn, startPasskeySignIn } from "./passkeySignIn";
import { listPasskeys, removePasskey } from "./storedPasskeys";

const USER_RATE_LIMIT: RateLimit = { maxCount: 120, windowSec: 3600 };
const IP_RATE_LIMIT: RateLimit = { maxCount: 600, windowSec: 3600 };

export function createPasskeyFunctions(dependencies: FunctionDependencies) {
  return {
    startPasskeyRegistration: createCallable(
      dependencies,
      startPasskeyRegistrationContract,
      USER_RATE_LIMIT,
      startPasskeyRegistration,
    ),
    finishPasskeyRegistration: createCallable(
      dependencies,
      finishPasskeyRegistrationContract,
      USER_RATE_LIMIT,
      finishPasskeyRegistration,
    ),
    listPasskeys: createCallable(dependencies, listPasskeysContract, USER_RATE_LIMIT, listPasskeys),
    removePasskey: createCallable(dependencies, removePasskeyContract, USER_RATE_LIMIT, removePasskey),
    startPasskeySignIn: createPublicCallable(
      dependencies,
      startPasskeySignInContract,
      IP_RATE_LIMIT,
      startPasskeySignIn,
    ),
    finishPasskeySignIn: createPublicCallable(
      dependencies,
      finishPasskeySignInContract,
      IP_RATE_LIMIT,
      finishPasskeySignIn,
    ),
  };
}
