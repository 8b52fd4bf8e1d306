import { doc } from "firebase/firestore";

import type { Observer } from "@/types/observer";
import {
  createReportContract,
  type ReportedTargets,
  reportedTargetsSchema,
  type ReportInput,
} from "@/types/report";

import { callFunction } from "./callFunction";
import { subscribeToDocument } from "./documents";
import type { FirebaseClients } from "./firebaseClients";

export function createReportsApi(firebase: FirebaseClients) {
  return {
    createReport: (input: ReportInput) => callFunction(firebase, createReportContract, input),

    /** Null until the user's first report. */
    subscribeToReportedTargets: (uid: string, observer: Observer<ReportedTargets | null>) =>
      subscribeToDocument(doc(firebase.firestore, "reportedTargets", uid), reportedTargetsSchema, observer),
  };
}
