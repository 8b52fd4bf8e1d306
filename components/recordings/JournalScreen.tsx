import AudioLines from "lucide-react-native/icons/audio-lines";
import Settings2 from "lucide-react-native/icons/settings-2";
import { useMemo, useState } from "react";

import { EmptyState } from "@/components/ui/EmptyState";
import { IconButton } from "@/components/ui/IconButton";
import { List } from "@/components/ui/List";
import { Screen } from "@/components/ui/Screen";
import { Sheet } from "@/components/ui/Sheet";
import { StackHeader } from "@/components/ui/StackHeader";
import { type JournalRow, listJournalRows, type PieceComparison } from "@/domain/recordings";
import { useRecordings } from "@/hooks/recordings/useRecordings";
import { usePieces } from "@/hooks/usePracticeLog";
import type { Recording } from "@/types/recording";

import { PieceHeading } from "./PieceHeading";
import { RecordButtons } from "./RecordButtons";
import { RecordingCard } from "./RecordingCard";
import { RecordingMenu } from "./RecordingMenu";
import { ThenAndNow } from "./ThenAndNow";
import { UploadBanner } from "./UploadBanner";
import { UploadSettingsSheet } from "./UploadSettingsSheet";

export function JournalScreen() {
  const { recordings, pagingProps } = useRecordings();
  const pieces = usePieces();
  const rows = useMemo(
    () =>
      listJournalRows(
        recordings,
        pieces.map(({ id }) => id),
      ),
    [recordings, pieces],
  );

  const [openSheet, setOpenSheet] = useState<"menu" | "comparison" | "settings" | null>(null);
  const [menuRecording, setMenuRecording] = useState<Recording | null>(null);
  const [comparison, setComparison] = useState<PieceComparison | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const openSettings = () => setOpenSheet("settings");

  function openMenu(recording: Recording): void {
    setMenuRecording(recording);
    setOpenSheet("menu");
  }

  function openComparison(chosenComparison: PieceComparison): void {
    setComparison(chosenComparison);
    setOpenSheet("comparison");
  }

  function renderRow(row: JournalRow) {
    if (row.type === "recording") return <RecordingCard recording={row.recording} onOpenMenu={openMenu} />;
    return <PieceHeading pieceId={row.pieceId} comparison={row.comparison} onCompare={openComparison} />;
  }

  return (
    <Screen
      isScrollable={false}
      header={
        <StackHeader
          title="Recording Journal"
          action={<IconButton icon={Settings2} label="Upload settings" onPress={openSettings} />}
        />
      }
      footer={<RecordButtons />}
    >
      <UploadBanner onOpenSettings={openSettings} />
      <List
        {...pagingProps}
        items={rows}
        getKey={(row) => row.key}
        getItemType={(row) => row.type}
        renderItem={renderRow}
        scrollAnchor="none"
        emptyState={
          <EmptyState
            icon={AudioLines}
            title="Hear yourself grow"
            message="Record a take today and another in a month. Only you can hear them, unless you share one."
          />
        }
      />
      {menuRecording && (
        <RecordingMenu recording={menuRecording} isOpen={openSheet === "menu"} onClose={closeSheet} />
      )}
      <Sheet isOpen={openSheet === "comparison"} onClose={closeSheet} title="Then and now">
        {comparison && <ThenAndNow comparison={comparison} />}
      </Sheet>
      <UploadSettingsSheet isOpen={openSheet === "settings"} onClose={closeSheet} />
    </Screen>
  );
}
