import { Image } from "expo-image";
import { type ReactNode, useState } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import type { Picture } from "@/domain/story";
import { useServices } from "@/store/services";
import { mergeClassNames } from "@/utils/merge-class-names";
import { MissingPicture } from "./missing-picture";

interface StoryImageProps extends ViewProps {
  picture: Pick<Picture, "imageUri" | "source">;
  /** "cover" crops a photograph to fill the view. A symbol is never cropped. */
  fit?: "cover" | "contain";
  /** Called when the file is absent or cannot be decoded. */
  onMissing?: () => void;
}

/** A story's picture on white, sized by `className` or `style`. It is decorative: the enclosing control has the name. */
export function StoryImage({
  picture,
  fit = "cover",
  onMissing,
  className,
  children,
  ...viewProps
}: StoryImageProps): ReactNode {
  const { mediaStore } = useServices();
  // Holding the URI, not a flag, keeps the state correct in a recycled list cell.
  const [failedUri, setFailedUri] = useState<string | null>(null);

  function handleError(): void {
    setFailedUri(picture.imageUri);
    onMissing?.();
  }

  return (
    <View className={mergeClassNames("overflow-hidden border-continuous bg-white", className)} {...viewProps}>
      {failedUri === picture.imageUri ? (
        <MissingPicture />
      ) : (
        <Image
          source={{ uri: mediaStore.resolveUri(picture.imageUri) }}
          recyclingKey={picture.imageUri}
          cachePolicy="memory"
          loading="eager"
          contentFit={picture.source === "symbol" ? "contain" : fit}
          accessibilityLabel=""
          draggable={false}
          style={StyleSheet.absoluteFill}
          onError={handleError}
        />
      )}
      {children}
    </View>
  );
}
