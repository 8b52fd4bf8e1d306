import { doc, runTransaction } from "firebase/firestore";

import type { LocalDate } from "@/types/common";
import type { Observer } from "@/types/observer";
import { type Spark, sparkSchema, swapSparkContract } from "@/types/spark";

import { callFunction } from "./callFunction";
import { subscribeToDocument } from "./documents";
import { awaitRequest } from "./errors";
import type { FirebaseClients } from "./firebaseClients";

export function createSparksApi(firebase: FirebaseClients) {
  const { firestore } = firebase;
  const getReference = (uid: string, date: LocalDate) => doc(firestore, "users", uid, "sparks", date);

  return {
    subscribeToSpark: (uid: string, date: LocalDate, observer: Observer<Spark | null>) =>
      subscribeToDocument(getReference(uid, date), sparkSchema, observer),

    /** Creates the Spark if its date has none, and otherwise changes only `status`. Returns the stored Spark. */
    saveSpark: (uid: string, spark: Spark): Promise<Spark> =>
      awaitRequest(
        runTransaction(firestore, async (transaction) => {
          const reference = getReference(uid, spark.date);
          const snapshot = await transaction.get(reference);
          if (!snapshot.exists()) {
            transaction.set(reference, spark);
            return spark;
          }
          const storedSpark = sparkSchema.parse(snapshot.data());
          if (storedSpark.status === "done") return storedSpark;
          transaction.update(reference, { status: spark.status });
          return { ...storedSpark, status: spark.status };
        }),
      ),

    swapSpark: () => callFunction(firebase, swapSparkContract, null),
  };
}
