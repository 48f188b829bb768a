import BottomSheet, { BottomSheetBackdrop, type BottomSheetBackdropProps, BottomSheetView } from "@gorhom/bottom-sheet";
import { type ReactNode, useRef } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useHardwareBack } from "@/hooks/use-hardware-back";
import { AppText } from "./app-text";
import { Button } from "./button";
import type { IconName } from "./icon-glyphs";

export const SHEET_ANIMATION_DURATION_MS = 200;
const ANIMATION_CONFIG = { duration: SHEET_ANIMATION_DURATION_MS };
/** The space above the content for the handle and a strip of the backdrop. */
const MIN_TOP_MARGIN = 32;

export interface SheetAction<Value> {
  value: Value;
  label: string;
  icon: IconName;
  isDestructive?: boolean;
}

export interface ActionSheetOptions<Value> {
  title: string;
  /** Shown before the title. */
  illustration?: ReactNode;
  actions: readonly SheetAction<Value>[];
}

interface ActionSheetProps<Value> extends ActionSheetOptions<Value> {
  /** Called once the sheet has closed, with the chosen value or null. */
  onClose: (value: Value | null) => void;
}

function SheetBackdrop(props: BottomSheetBackdropProps): ReactNode {
  return (
    <View aria-hidden className="absolute inset-0">
      <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} opacity={0.6} />
    </View>
  );
}

function SheetBackground(): ReactNode {
  return (
    <View className="absolute inset-0 rounded-t-[28px] border border-b-0 border-border border-continuous bg-background" />
  );
}

function SheetHandle(): ReactNode {
  return (
    <View className="items-center py-2.5">
      <View className="h-1.25 w-11 rounded-full bg-outline opacity-60" />
    </View>
  );
}

export function ActionSheet<Value>({ title, illustration, actions, onClose }: ActionSheetProps<Value>): ReactNode {
  const sheetRef = useRef<BottomSheet>(null);
  const chosenValueRef = useRef<Value | null>(null);
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();

  function reportChoice(): void {
    onClose(chosenValueRef.current);
  }

  function closeSheet(value: Value | null): void {
    chosenValueRef.current = chosenValueRef.current ?? value;
    sheetRef.current?.close();
    // The sheet emits no close event when it has not finished opening.
    setTimeout(reportChoice, SHEET_ANIMATION_DURATION_MS);
  }

  useHardwareBack(() => closeSheet(null));
  useAnnouncement(title);

  return (
    <BottomSheet
      ref={sheetRef}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      animationConfigs={ANIMATION_CONFIG}
      enablePanDownToClose
      enableContentPanningGesture={false}
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      onClose={reportChoice}
    >
      <BottomSheetView>
        <ScrollView style={{ maxHeight: windowHeight - insets.top - MIN_TOP_MARGIN }} alwaysBounceVertical={false}>
          <View
            role="dialog"
            aria-modal
            aria-label={title}
            onAccessibilityEscape={() => closeSheet(null)}
            className="w-full max-w-140 gap-2 self-center px-4"
            style={{ paddingBottom: insets.bottom + 8 }}
          >
            <View className="flex-row items-center gap-3 py-1.5">
              {illustration}
              <AppText role="heading" variant="heading" numberOfLines={2} className="flex-1">
                {title}
              </AppText>
            </View>
            <View className="flex-row flex-wrap gap-2">
              {actions.map(({ value, label, icon, isDestructive }) => (
                <Button
                  key={label}
                  label={label}
                  icon={icon}
                  contentColor={isDestructive ? "destructive" : undefined}
                  className="grow basis-56 justify-start gap-3.5 px-5"
                  onPress={() => closeSheet(value)}
                />
              ))}
            </View>
            <Button label="Close" icon="close" variant="plain" size="medium" onPress={() => closeSheet(null)} />
          </View>
        </ScrollView>
      </BottomSheetView>
    </BottomSheet>
  );
}
