import { useMemo } from "react";
import { useStore } from "zustand";

import { useStores } from "@/context/StoresContext";
import { getPracticeSummary, type PracticeTotals } from "@/domain/practiceTotals";
import type { LocalDate } from "@/types/common";
import type { PieceWithStats } from "@/types/piece";
import type { Profile } from "@/types/profile";
import type { Session } from "@/types/session";
import type { Settings } from "@/types/settings";
import type { PracticeSummary } from "@/types/userStats";

export function useOwnProfile(): Profile {
  const profile = useStore(useStores().practiceLog.profile);
  if (profile === null) throw new Error('useOwnProfile requires loadStatus "ready"');
  return profile;
}

export function useSettings(): Settings {
  const settings = useStore(useStores().practiceLog.settings);
  if (settings === null) throw new Error('useSettings requires loadStatus "ready"');
  return settings;
}

/** The sessions of the last 90 days, the newest first. */
export function useRecentSessions(): Session[] {
  return useStore(useStores().practiceLog.sessions);
}

/** The most recently used first. */
export function usePieces(): PieceWithStats[] {
  return useStore(useStores().practiceLog.pieces);
}

/** Null without a `pieceId`, and for a deleted piece. */
export function usePiece(pieceId: string | null): PieceWithStats | null {
  return usePieces().find((piece) => piece.id === pieceId) ?? null;
}

export function usePracticeTotals(): PracticeTotals {
  return useStore(useStores().practiceLog.totals);
}

export function usePracticeSummary(today: LocalDate): PracticeSummary {
  const totals = usePracticeTotals();
  return useMemo(() => getPracticeSummary(totals, today), [totals, today]);
}
