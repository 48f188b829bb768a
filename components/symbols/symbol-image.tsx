import { Image } from "expo-image";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { MissingPicture } from "@/components/story/missing-picture";
import { getSymbolImageId, type SymbolEntry } from "@/domain/symbols/symbol-index";
import { useSymbolImage } from "@/hooks/symbols/use-symbol-image";
import { mergeClassNames } from "@/utils/merge-class-names";

/** A symbol on white, sized by `className`. It is decorative: the enclosing control has the name. */
export function SymbolImage({ symbol, className }: { symbol: SymbolEntry; className: string }): ReactNode {
  const image = useSymbolImage(symbol);

  return (
    <View
      testID="symbol-image"
      className={mergeClassNames("overflow-hidden rounded-xl border-continuous bg-white", className)}
    >
      {image === "failed" ? (
        <MissingPicture />
      ) : (
        <Image
          source={image === "loading" ? null : image}
          recyclingKey={getSymbolImageId(symbol)}
          cachePolicy="memory"
          contentFit="contain"
          accessibilityLabel=""
          draggable={false}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}
