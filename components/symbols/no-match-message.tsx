import type { ReactNode } from "react";
import { View } from "react-native";
import { AppText } from "@/components/ui/app-text";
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
      <View className="px-0.5">
        <AppText variant="subheading">{title}</AppText>
        <AppText variant="detail" color="muted">
          Try another word.
        </AppText>
      </View>
      {otherSetIds.map((otherSetId) => (
        <OtherSetOffer key={otherSetId} setId={otherSetId} query={query} />
      ))}
    </ScreenScrollView>
  );
}
