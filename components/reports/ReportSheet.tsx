import { useState } from "react";

import { Sheet } from "@/components/ui/Sheet";
import { getTargetPath } from "@/domain/reports";
import type { ReportTarget } from "@/types/report";

import { ReportForm } from "./ReportForm";

const TITLES: Record<ReportTarget["type"], string> = {
  post: "Report post",
  comment: "Report comment",
  user: "Report musician",
  message: "Report message",
  roomMessage: "Report message",
  room: "Report room",
};

type ReportSheetProps = {
  /** The sheet is open while this is not null. */
  target: ReportTarget | null;
  onClose: () => void;
};

/** Mount it outside the reported row, which leaves its list as soon as the report is stored. */
export function ReportSheet({ target, onClose }: ReportSheetProps) {
  // The last target stays for the exit animation.
  const [shownTarget, setShownTarget] = useState(target);
  if (target !== null && target !== shownTarget) setShownTarget(target);

  return (
    <Sheet
      isOpen={target !== null}
      onClose={onClose}
      title={shownTarget ? TITLES[shownTarget.type] : "Report"}
    >
      {shownTarget && <ReportForm key={getTargetPath(shownTarget)} target={shownTarget} onSent={onClose} />}
    </Sheet>
  );
}
