import type { LucideIcon } from "lucide-react-native";
import { useRef, useState } from "react";

import type { Action } from "@/components/ui/action";
import { Column } from "@/components/ui/Column";
import { ListRow } from "@/components/ui/ListRow";
import { Sheet } from "@/components/ui/Sheet";

export type MenuAction = Action & { icon: LucideIcon; description?: string; isDestructive?: boolean };

type ActionSheetProps = {
  isOpen: boolean;
  onClose: () => void;
  title?: string;
  /** The chosen action runs after the sheet has closed, so it can navigate or open another sheet. */
  actions: readonly MenuAction[];
};

export function ActionSheet({ isOpen, onClose, title, actions }: ActionSheetProps) {
  const chosenActionRef = useRef<MenuAction | null>(null);

  // Callers often clear their selection in onClose; the last open content stays for the exit animation.
  const [content, setContent] = useState({ title, actions });
  if (isOpen && (content.title !== title || content.actions !== actions)) setContent({ title, actions });

  function runChosenAction() {
    const action = chosenActionRef.current;
    chosenActionRef.current = null;
    action?.onPress();
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      onClosed={runChosenAction}
      title={content.title}
      label={content.title ?? "Options"}
    >
      <Column>
        {content.actions.map((action) => (
          <ListRow
            key={action.label}
            icon={action.icon}
            title={action.label}
            subtitle={action.description}
            isDestructive={action.isDestructive}
            hasChevron={false}
            onPress={() => {
              chosenActionRef.current = action;
              onClose();
            }}
          />
        ))}
      </Column>
    </Sheet>
  );
}
