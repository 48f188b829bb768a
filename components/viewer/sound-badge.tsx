import type { ReactNode } from "react";
import { View } from "react-native";
import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { hasSound, type StoryItem } from "@/domain/story";
import { useMeasuredSize } from "@/hooks/use-measured-size";
import { useIsPlaying } from "@/hooks/use-playback";
import { mergeClassNames } from "@/utils/merge-class-names";

/** On a narrower picture the badge is small and has no word, so that it covers little. */
const MIN_WIDTH_FOR_FULL_BADGE = 260;

const BADGE_STATES = {
  idle: { icon: "speaker", label: null, color: "white", className: "bg-black/65" },
  playing: { icon: "waveform", label: "Playing", color: "on-accent", className: "bg-primary" },
  failed: { icon: "speakerOff", label: "No sound", color: "warning", className: "bg-warning-tint" },
} as const;

/** Shows, in the corner of a picture, that it has a sound, that the sound is playing, or that nothing played. */
export function SoundBadge({ item, hasFailed }: { item: StoryItem; hasFailed: boolean }): ReactNode {
  const playbackState = useIsPlaying(item.id) ? "playing" : "idle";
  const { width, onLayout } = useMeasuredSize();
  const badge = BADGE_STATES[hasFailed ? "failed" : playbackState];
  const isFullSize = width >= MIN_WIDTH_FOR_FULL_BADGE;
  const paddingClassName = isFullSize ? "p-2.5" : "p-1.5";

  return (
    <View className={mergeClassNames("absolute inset-0 items-end justify-end", paddingClassName)} onLayout={onLayout}>
      {(hasFailed || hasSound(item)) && (
        <View className={mergeClassNames("flex-row items-center rounded-full", paddingClassName, badge.className)}>
          <Icon name={badge.icon} color={badge.color} size={isFullSize ? 26 : 18} />
          {isFullSize && badge.label !== null && (
            <AppText variant="label" color={badge.color} className="px-1.5">
              {badge.label}
            </AppText>
          )}
        </View>
      )}
    </View>
  );
}
