import type { ReactNode } from "react";
import { Notice } from "@/components/ui/notice";
import { ScreenScrollView } from "@/components/ui/screen-scroll-view";
import { SYMBOL_SETS, type SymbolSetId } from "@/domain/symbol-sets";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useServices } from "@/store/services";
import { OtherSetOffer } from "./other-set-offer";

/** Starts at the top, so that the offers stay visible above the keyboard. */
export function NoMatchMessage({ setId, query }: { setId: SymbolSetId; query: string }): ReactNode {
  const otherSetIds = useServices().symbolCatalog.setIds.filter((otherSetId) => otherSetId !== setId);
  const title = `No match in ${SYMBOL_SETS[setId].name}`;
  useAnnouncement(title);

  return (
    <ScreenScrollView contentContainerClassName="gap-2.5 pt-2">
      <Notice icon="search" tone="primary" title={title} message="Try another word." />
      {otherSetIds.map((otherSetId) => (
        <OtherSetOffer key={otherSetId} setId={otherSetId} query={query} />
      ))}
    </ScreenScrollView>
  );
}
