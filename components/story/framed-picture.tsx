import type { ReactNode } from "react";
import { View } from "react-native";
import { fitSize, type ImageSize } from "@/domain/image";
import type { Settings } from "@/domain/settings";
import type { Picture } from "@/domain/story";
import { useSetting } from "@/store/settings";
import { StoryImage } from "./story-image";

const FRAME_WIDTH = 6;
/** Keeps a panorama large enough to tap; it then gets white bars. */
const MIN_IMAGE_SIDE = 60;
const PICTURE_SCALES: Record<Settings["pictureSize"], number> = { S: 0.6, M: 0.8, L: 1 };

interface FramedPictureProps {
  picture: Picture;
  /** The space that the frame may fill at picture size L. */
  bounds: ImageSize;
  /** Limits the frame at every picture size. */
  maxHeight?: number;
  onMissing?: () => void;
  /** Drawn over the picture. */
  children?: ReactNode;
}

/** The whole, uncropped picture, at the picture size and in the frame colour that the user chose. */
export function FramedPicture({
  picture,
  bounds,
  maxHeight = Infinity,
  onMissing,
  children,
}: FramedPictureProps): ReactNode {
  const frameColor = useSetting("frameColor");
  const scale = PICTURE_SCALES[useSetting("pictureSize")];
  const { width, height } = fitSize(
    { width: picture.imageWidth, height: picture.imageHeight },
    {
      width: bounds.width * scale - 2 * FRAME_WIDTH,
      height: Math.min(bounds.height * scale, maxHeight) - 2 * FRAME_WIDTH,
    },
  );
  const minSide = MIN_IMAGE_SIDE * scale;

  return (
    <View
      testID="picture-frame"
      className="self-center rounded-[26px] border-continuous shadow-floating"
      style={{ backgroundColor: frameColor, padding: FRAME_WIDTH }}
    >
      <StoryImage
        picture={picture}
        // The view has the picture's shape to within a pixel, and "cover" hides that rounding.
        fit={Math.min(width, height) < minSide ? "contain" : "cover"}
        className="rounded-card"
        style={{ width: Math.max(width, minSide), height: Math.max(height, minSide) }}
        onMissing={onMissing}
      >
        {children}
      </StoryImage>
    </View>
  );
}
