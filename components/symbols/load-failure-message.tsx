import type { ReactNode } from "react";
import { Button } from "@/components/ui/button";
import { ScreenScrollView } from "@/components/ui/screen-scroll-view";
import { StatusMessage } from "@/components/ui/status-message";
import type { SymbolSetId } from "@/domain/symbol-sets";
import { STORAGE_FULL_ADVICE } from "@/hooks/use-error-toast";
import { useServices } from "@/store/services";

/** Android copies an asset to its cache before reading it, so full storage is the usual cause. */
export function LoadFailureMessage({ setId }: { setId: SymbolSetId }): ReactNode {
  const { symbolCatalog } = useServices();

  return (
    <ScreenScrollView>
      <StatusMessage icon="error" tone="destructive" title="The symbols did not load" message={STORAGE_FULL_ADVICE}>
        <Button
          label="Try again"
          icon="repeat"
          variant="primary"
          size="medium"
          className="px-6"
          onPress={() => symbolCatalog.loadIndex(setId)}
        />
      </StatusMessage>
    </ScreenScrollView>
  );
}
