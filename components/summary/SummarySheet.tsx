import { Controller } from "react-hook-form";

import { ShareWinButton } from "@/components/feed/ShareWinButton";
import { AttachRecordingButton } from "@/components/recordings/AttachRecordingButton";
import { MoodPicker } from "@/components/sessions/MoodPicker";
import { NoteField } from "@/components/sessions/NoteField";
import { Button } from "@/components/ui/Button";
import { Row } from "@/components/ui/Row";
import { Sheet } from "@/components/ui/Sheet";
import { useSummaryForm } from "@/hooks/summary/useSummaryForm";
import { useSummarySheet } from "@/hooks/summary/useSummarySheet";
import type { Session } from "@/types/session";

import { CountForYesterdayButton } from "./CountForYesterdayButton";
import { LongRunCorrections } from "./LongRunCorrections";
import { NewBadgeCards } from "./NewBadgeCards";
import { SummaryHeading } from "./SummaryHeading";
import { SummaryStats } from "./SummaryStats";

type SummarySheetProps = { sessions: Session[]; lastSession: Session };

/** The sessions are already saved. Every way of closing the sheet also saves what the user has entered in it. */
export function SummarySheet({ sessions, lastSession }: SummarySheetProps) {
  const { control, saveForm } = useSummaryForm(sessions);
  const { isOpen, closeSheet, finishClosing } = useSummarySheet();

  function saveAndClose(afterClosed?: () => void): void {
    saveForm(() => closeSheet(afterClosed));
  }

  return (
    <Sheet
      label="Session summary"
      isOpen={isOpen}
      onClose={() => saveAndClose()}
      onClosed={finishClosing}
      footer={<Button label="Done" onPress={() => saveAndClose()} />}
    >
      <SummaryHeading sessions={sessions} />
      <LongRunCorrections control={control} onCorrected={() => saveForm()} />
      <SummaryStats session={lastSession} />
      <CountForYesterdayButton sessions={sessions} />
      <NewBadgeCards />
      <Controller
        control={control}
        name="mood"
        render={({ field }) => <MoodPicker value={field.value} onChange={field.onChange} />}
      />
      <NoteField control={control} name="note" />
      <Row gap="sm" hasEqualWidths>
        <ShareWinButton session={lastSession} closeSheet={saveAndClose} />
        <AttachRecordingButton session={lastSession} closeSheet={saveAndClose} />
      </Row>
    </Sheet>
  );
}
