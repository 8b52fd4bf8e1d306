import {
  collection,
  deleteDoc,
  disableNetwork,
  doc,
  enableNetwork,
  limit,
  orderBy,
  query,
  setDoc,
  where,
} from "firebase/firestore";

import { type Account, accountSchema } from "@/types/account";
import { AppError, getErrorReason } from "@/types/appError";
import type { LocalDate, SecondsByDate } from "@/types/common";
import type { Observer } from "@/types/observer";
import type { PendingWrite } from "@/types/pendingWrite";
import { type Piece, pieceSchema, type PieceStats, pieceStatsSchema } from "@/types/piece";
import { type Profile, profileSchema } from "@/types/profile";
import { type Recording, recordingSchema } from "@/types/recording";
import { type Session, sessionSchema } from "@/types/session";
import { type Settings, settingsSchema } from "@/types/settings";
import { type UserStats, userStatsSchema, yearlyTotalsSchema } from "@/types/userStats";

import { fetchDocument, subscribeToDocument, subscribeToQuery } from "./documents";
import { awaitRequest } from "./errors";
import type { FirebaseClients } from "./firebaseClients";

/** The documents that the phone caches for offline use. Each function takes the owner's uid. */
export function createUserDataApi({ firestore }: FirebaseClients) {
  function sendWrite(uid: string, write: PendingWrite): Promise<void> {
    if (write.collection === "settings") return setDoc(doc(firestore, "users", uid), write.record);
    const reference = doc(firestore, "users", uid, write.collection, write.id);
    if (write.record === null) return deleteDoc(reference);
    const { id, ...fields } = write.record;
    return setDoc(reference, fields);
  }

  /** The rules let a user read the own account only while it is active. */
  async function assertAccountIsActive(uid: string): Promise<void> {
    try {
      await fetchDocument(doc(firestore, "accounts", uid), accountSchema);
    } catch (error) {
      if (getErrorReason(error) !== "permissionDenied") throw error;
      throw new AppError("accountInactive", `accounts/${uid} is not readable`, { cause: error });
    }
  }

  return {
    /** Rejects with "permissionDenied" only when the rules refuse this write of an active account. */
    async commitWrite(uid: string, write: PendingWrite): Promise<void> {
      try {
        await awaitRequest(sendWrite(uid, write));
      } catch (error) {
        if (getErrorReason(error) === "permissionDenied") await assertAccountIsActive(uid);
        throw error;
      }
    },

    /** Skips the SDK's reconnection backoff of up to 60 s; on a phone it does not observe the network. */
    async reconnect(): Promise<void> {
      await disableNetwork(firestore);
      await enableNetwork(firestore);
    },

    subscribeToAccount: (uid: string, observer: Observer<Account | null>) =>
      subscribeToDocument(doc(firestore, "accounts", uid), accountSchema, observer),

    subscribeToProfile: (uid: string, observer: Observer<Profile | null>) =>
      subscribeToDocument(doc(firestore, "profiles", uid), profileSchema, observer),

    subscribeToSettings: (uid: string, observer: Observer<Settings | null>) =>
      subscribeToDocument(doc(firestore, "users", uid), settingsSchema, observer),

    subscribeToStats: (uid: string, observer: Observer<UserStats | null>) =>
      subscribeToDocument(doc(firestore, "userStats", uid), userStatsSchema, observer),

    subscribeToDailyTotals: (uid: string, observer: Observer<SecondsByDate>) =>
      subscribeToQuery(collection(firestore, "userStats", uid, "yearlyTotals"), yearlyTotalsSchema, {
        ...observer,
        onValue: (years) =>
          observer.onValue(Object.fromEntries(years.flatMap((year) => Object.entries(year.secondsByDate)))),
      }),

    subscribeToSessions: (uid: string, startDate: LocalDate, observer: Observer<Session[]>) =>
      subscribeToQuery(
        query(collection(firestore, "users", uid, "sessions"), where("localDate", ">=", startDate)),
        sessionSchema,
        observer,
      ),

    subscribeToPieces: (uid: string, observer: Observer<Piece[]>) =>
      subscribeToQuery(collection(firestore, "users", uid, "pieces"), pieceSchema, observer),

    subscribeToRecordings: (uid: string, maxCount: number, observer: Observer<Recording[]>) =>
      subscribeToQuery(
        query(
          collection(firestore, "users", uid, "recordings"),
          orderBy("createdAt", "desc"),
          limit(maxCount),
        ),
        recordingSchema,
        observer,
      ),

    subscribeToPieceStats: (uid: string, observer: Observer<PieceStats[]>) =>
      subscribeToQuery(collection(firestore, "users", uid, "pieceStats"), pieceStatsSchema, observer),
  };
}
