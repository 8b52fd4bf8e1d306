import { OverlayProvider } from "@gluestack-ui/core/overlay/creator";
import {
  createContext,
  use,
  useEffect,
  useId,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from "react";
import { StyleSheet, View } from "react-native";

import { DialogHost } from "@/components/ui/DialogHost";
import { ToastHost } from "@/components/ui/ToastHost";
import { useDialogState } from "@/context/DialogContext";

type LayerStack = [layerIds: string[], setLayerIds: Dispatch<SetStateAction<string[]>>];

const LayerStackContext = createContext<LayerStack | null>(null);

/**
 * A native Modal covers every view outside it. The app's root and each open Sheet are therefore one layer each, and
 * only the top layer renders the dialog and the toast. The root layer, which has no ancestor, owns the stack.
 */
export function OverlayLayer({ children }: { children: ReactNode }) {
  const layerId = useId();
  const rootStack = useState<string[]>([]);
  const inheritedStack = use(LayerStackContext);
  const stack = inheritedStack ?? rootStack;
  const [layerIds, setLayerIds] = stack;
  const isRoot = inheritedStack === null;
  const isTopLayer = isRoot ? layerIds.length === 0 : layerIds.at(-1) === layerId;
  const { dialog } = useDialogState();

  useEffect(() => {
    if (isRoot) return;
    setLayerIds((ids) => [...ids, layerId]);
    return () => setLayerIds((ids) => ids.filter((id) => id !== layerId));
  }, [isRoot, layerId, setLayerIds]);

  return (
    <LayerStackContext value={stack}>
      <OverlayProvider>
        <View aria-hidden={isTopLayer && dialog !== null} collapsable={false} style={styles.content}>
          {children}
        </View>
        {isTopLayer && <DialogHost />}
      </OverlayProvider>
      {isTopLayer && <ToastHost />}
    </LayerStackContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
