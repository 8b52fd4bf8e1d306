import type { Profile } from "@/types/profile";

import type { TestLogin } from "./testLogins";

export interface DemoMusician extends Pick<TestLogin, "pieces" | "streakDayCount" | "historyDayCount"> {
  profile: Omit<Profile, "id" | "avatarFileId">;
  timeZone: string;
}

/** The community around the test logins. Their histories are short, because each session runs several triggers. */
export const DEMO_MUSICIANS = {
  jonas: {
    profile: {
      handle: "jonas_violin",
      displayName: "Jonas Weber",
      instruments: ["violin"],
      level: "advanced",
    },
    timeZone: "Europe/Berlin",
    pieces: [
      { title: "Partita No. 2, Allemanda", composer: "J. S. Bach", status: "polishing" },
      { title: "Violin Concerto in E minor", composer: "Felix Mendelssohn", status: "learning" },
    ],
    streakDayCount: 9,
    historyDayCount: 12,
  },
  priya: {
    profile: { handle: "priya_cello", displayName: "Priya Nair", instruments: ["cello"], level: "advanced" },
    timeZone: "Europe/London",
    pieces: [
      { title: "Cello Concerto in B minor", composer: "Antonín Dvořák", status: "learning" },
      { title: "Sacher Variation", composer: "Witold Lutosławski", status: "polishing" },
    ],
    streakDayCount: 7,
    historyDayCount: 11,
  },
  aiko: {
    profile: {
      handle: "aiko_piano",
      displayName: "Aiko Tanaka",
      instruments: ["piano"],
      level: "professional",
    },
    timeZone: "Asia/Tokyo",
    pieces: [
      { title: "Ballade No. 1 in G minor", composer: "Frédéric Chopin", status: "performing" },
      { title: "Jeux d’eau", composer: "Maurice Ravel", status: "polishing" },
    ],
    streakDayCount: 14,
    historyDayCount: 14,
  },
  leo: {
    profile: {
      handle: "leo_sax",
      displayName: "Leo Martins",
      instruments: ["saxophone", "clarinet"],
      level: "intermediate",
    },
    timeZone: "America/Sao_Paulo",
    pieces: [
      { title: "Autumn Leaves", composer: "Joseph Kosma", status: "polishing" },
      { title: "Carinhoso", composer: "Pixinguinha", status: "learning" },
    ],
    streakDayCount: 3,
    historyDayCount: 8,
  },
  omar: {
    profile: {
      handle: "omar_h",
      displayName: "Omar Haddad",
      instruments: ["cello", "piano"],
      level: "intermediate",
    },
    timeZone: "America/Toronto",
    pieces: [{ title: "Silent Woods", composer: "Antonín Dvořák", status: "learning" }],
    streakDayCount: 2,
    historyDayCount: 6,
  },
  tess: {
    profile: {
      handle: "tess_begins",
      displayName: "Tess Whitlock",
      instruments: ["cello"],
      level: "beginner",
    },
    timeZone: "Australia/Melbourne",
    pieces: [{ title: "Humoresque", composer: "Antonín Dvořák", status: "learning" }],
    streakDayCount: 4,
    historyDayCount: 4,
  },
  ruth: {
    profile: {
      handle: "ruth_returns",
      displayName: "Ruth Meyer",
      instruments: ["cello", "voice"],
      level: "intermediate",
    },
    timeZone: "America/Chicago",
    pieces: [{ title: "Rondo in G minor", composer: "Antonín Dvořák", status: "learning" }],
    streakDayCount: 1,
    historyDayCount: 6,
  },
  zofia: {
    profile: {
      handle: "zofia_clarinet",
      displayName: "Zofia Kowalska",
      instruments: ["clarinet"],
      level: "advanced",
    },
    timeZone: "Europe/Warsaw",
    pieces: [
      { title: "Dance Preludes", composer: "Witold Lutosławski", status: "polishing" },
      { title: "Première rhapsodie", composer: "Claude Debussy", status: "learning" },
    ],
    streakDayCount: 5,
    historyDayCount: 5,
  },
  mateo: {
    profile: {
      handle: "mateo_guitarra",
      displayName: "Mateo Ríos",
      instruments: ["classicalGuitar"],
      level: "professional",
    },
    timeZone: "Europe/Madrid",
    pieces: [
      { title: "Recuerdos de la Alhambra", composer: "Francisco Tárrega", status: "performing" },
      { title: "Asturias", composer: "Isaac Albéniz", status: "polishing" },
    ],
    streakDayCount: 6,
    historyDayCount: 6,
  },
  amara: {
    profile: {
      handle: "amara_sings",
      displayName: "Amara Diallo",
      instruments: ["voice"],
      level: "advanced",
    },
    timeZone: "Europe/Paris",
    pieces: [{ title: "Après un rêve", composer: "Gabriel Fauré", status: "polishing" }],
    streakDayCount: 2,
    historyDayCount: 5,
  },
  sam: {
    profile: {
      handle: "sam_on_drums",
      displayName: "Sam Ellison",
      instruments: ["drums"],
      level: "beginner",
    },
    timeZone: "America/Los_Angeles",
    pieces: [{ title: "Paradiddles at 90", composer: null, status: "learning" }],
    streakDayCount: 3,
    historyDayCount: 3,
  },
  hana: {
    profile: {
      handle: "hana_flute",
      displayName: "Hana Park",
      instruments: ["flute", "piccolo"],
      level: "intermediate",
    },
    timeZone: "Asia/Seoul",
    pieces: [{ title: "Syrinx", composer: "Claude Debussy", status: "learning" }],
    streakDayCount: 0,
    historyDayCount: 5,
  },
} satisfies Record<string, DemoMusician>;
