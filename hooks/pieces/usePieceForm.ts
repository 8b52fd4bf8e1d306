import { zodResolver } from "@hookform/resolvers/zod";
import { useEffect, useState } from "react";
import { useForm } from "react-hook-form";

import { useServices } from "@/context/ServicesContext";
import { useStores } from "@/context/StoresContext";
import { useAction } from "@/hooks/useAction";
import { type Piece, pieceInputSchema } from "@/types/piece";

export interface PieceFormOptions {
  /** The piece to edit. Without it, the form creates one. */
  piece?: Piece | null;
  initialTitle?: string;
  onDirtyChange: (isDirty: boolean) => void;
  onSaved: (piece: Piece) => void;
}

export function usePieceForm({ piece, initialTitle = "", onDirtyChange, onSaved }: PieceFormOptions) {
  const { clock, device } = useServices();
  const { practiceLog } = useStores();
  // The id is fixed when the form opens, so a double tap creates one piece.
  const [defaultValues] = useState<Piece>(
    () =>
      piece ?? {
        id: device.createId(),
        title: initialTitle,
        composer: null,
        status: "learning",
        isShownToOthers: true,
        createdAt: clock.getNow().getTime(),
      },
  );
  const { control, formState, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(pieceInputSchema),
    defaultValues,
  });
  const save = useAction(practiceLog.savePiece, { onSuccess: (_, savedPiece) => onSaved(savedPiece) });

  useEffect(() => onDirtyChange(formState.isDirty), [formState.isDirty, onDirtyChange]);

  return { control, setFocus, submitForm: handleSubmit((values) => save.mutate(values)) };
}
