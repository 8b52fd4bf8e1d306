import type { Piece } from "@/types/piece";

import type { UserFields } from "./seedUser";

export interface TestLogin extends Pick<UserFields, "email" | "profile"> {
  /** Printed by `npm run dev`. */
  description: string;
  pieces: Pick<Piece, "title" | "composer" | "status">[];
  /** The number of consecutive practice days that end yesterday. */
  streakDayCount: number;
  historyDayCount: number;
}

export const TEST_LOGINS = {
  maya: {
    email: "maya@example.test",
    description: "Cellist with a 12-day streak and two months of history",
    profile: {
      handle: "maya_cello",
      displayName: "Maya Okafor",
      avatarFileId: null,
      instruments: ["cello", "piano"],
      level: "advanced",
    },
    pieces: [
      { title: "Cello Suite No. 1, Prelude", composer: "J. S. Bach", status: "polishing" },
      { title: "Cello Concerto in E minor", composer: "Edward Elgar", status: "learning" },
      { title: "The Swan", composer: "Camille Saint-Saëns", status: "performing" },
    ],
    streakDayCount: 12,
    historyDayCount: 60,
  },
  theo: {
    email: "theo@example.test",
    description: "Pianist with a 5-day streak",
    profile: {
      handle: "theo_keys",
      displayName: "Theo Lindqvist",
      avatarFileId: null,
      instruments: ["piano"],
      level: "intermediate",
    },
    pieces: [
      { title: "Clair de lune", composer: "Claude Debussy", status: "learning" },
      { title: "Gymnopédie No. 1", composer: "Erik Satie", status: "polishing" },
    ],
    streakDayCount: 5,
    historyDayCount: 14,
  },
  ines: {
    email: "ines@example.test",
    description: "Guitarist who is returning after a break",
    profile: {
      handle: "ines_guitar",
      displayName: "Inês Carvalho",
      avatarFileId: null,
      instruments: ["guitar", "voice"],
      level: "beginner",
    },
    pieces: [{ title: "Lágrima", composer: "Francisco Tárrega", status: "learning" }],
    streakDayCount: 0,
    historyDayCount: 10,
  },
} satisfies Record<string, TestLogin>;
