import { toLocalDate } from "@/domain/calendar";
import { countUsedSwaps } from "@/domain/spark/sparkSchedule";
import { fetchAccount } from "@/functions/shared/accounts";
import type { FunctionDependencies } from "@/functions/shared/dependencies";
import { parseOptionalDocument } from "@/functions/shared/documents";
import { fetchProfile, fetchSettings } from "@/functions/shared/users";
import type { Account } from "@/types/account";
import { AppError } from "@/types/appError";
import { MAX_SWAPS_PER_DAY, type Spark, sparkSchema } from "@/types/spark";

import { buildSpark } from "./sparkInputs";

export function swapSpark({ firestore, clock }: FunctionDependencies, { id: uid }: Account): Promise<Spark> {
  return firestore.runTransaction(async (transaction) => {
    // The account is read again inside the transaction, so that concurrent swaps cannot exceed the limit.
    const [account, settings, profile] = await Promise.all([
      fetchAccount(firestore, uid, transaction),
      fetchSettings(firestore, uid, transaction),
      fetchProfile(firestore, uid),
    ]);
    if (account === null || settings === null || profile === null) {
      throw new AppError("notFound", `user ${uid} has no profile or no settings`);
    }

    const date = toLocalDate(clock.getNow(), settings.timeZone);
    const swapNumber = countUsedSwaps(account, date) + 1;
    if (swapNumber > MAX_SWAPS_PER_DAY) {
      throw new AppError("swapLimitReached", `swap ${swapNumber} on ${date} exceeds ${MAX_SWAPS_PER_DAY}`);
    }
    const reference = firestore.doc(`users/${uid}/sparks/${date}`);
    const replacedSpark = parseOptionalDocument(await transaction.get(reference), sparkSchema);
    if (replacedSpark?.status === "done") throw new AppError("invalidInput", `the Spark of ${date} is done`);

    const replacedTitle = replacedSpark?.title ?? null;
    const spark = await buildSpark(firestore, {
      date,
      profile,
      preferences: settings,
      swapNumber,
      replacedTitle,
    });
    transaction.set(reference, spark);
    transaction.update(firestore.doc(`accounts/${uid}`), { swapsUsedToday: swapNumber, lastSwapDate: date });
    return spark;
  });
}
