import { createContext, type ReactNode, useRef, useState } from "react";
import { Keyboard, View } from "react-native";
import { useRequiredContext } from "@/store/use-required-context";
import { DoubleTapGuard } from "./double-tap-guard";

/**
 * Shows the dialog or sheet that `renderOverlay` returns, and resolves with the value that it passes to `close`.
 * Null means dismissed. While an overlay is open, a further call resolves with null at once.
 */
type ShowOverlay = <Result>(
  renderOverlay: (close: (result: Result | null) => void) => ReactNode,
) => Promise<Result | null>;

interface OpenOverlay {
  id: number;
  content: ReactNode;
}

const OverlayContext = createContext<ShowOverlay | null>(null);

/** Renders overlays in the app's own view tree. A native Modal would block the iOS picker that a choice opens. */
export function OverlayProvider({ children }: { children: ReactNode }): ReactNode {
  const [overlay, setOverlay] = useState<OpenOverlay | null>(null);
  const openIdRef = useRef<number | null>(null);
  const lastIdRef = useRef(0);

  const showOverlay: ShowOverlay = (renderOverlay) => {
    if (openIdRef.current !== null) {
      return Promise.resolve(null);
    }
    const id = lastIdRef.current + 1;
    lastIdRef.current = id;
    openIdRef.current = id;
    Keyboard.dismiss();
    return new Promise((resolve) => {
      const content = renderOverlay((result) => {
        if (openIdRef.current === id) {
          openIdRef.current = null;
          setOverlay(null);
          resolve(result);
        }
      });
      setOverlay({ id, content });
    });
  };

  return (
    <OverlayContext value={showOverlay}>
      {/* The second tap of a double tap must neither answer a new dialog nor reach the screen behind a closed one. */}
      <DoubleTapGuard actionId={overlay === null ? "screen" : `overlay ${overlay.id}`} className="flex-1">
        <View className="flex-1" collapsable={false} aria-hidden={overlay !== null}>
          {children}
        </View>
        {overlay !== null && (
          <View key={overlay.id} className="absolute inset-0 overflow-hidden">
            {overlay.content}
          </View>
        )}
      </DoubleTapGuard>
    </OverlayContext>
  );
}

export function useOverlay(): ShowOverlay {
  return useRequiredContext(OverlayContext, "OverlayProvider");
}
