import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { ButtonRow } from "@/components/ui/button-row";
import { Spinner } from "@/components/ui/spinner";
import { StatusMessage } from "@/components/ui/status-message";
import { MIN_ITEM_COUNT } from "@/domain/story";
import { useBlockedWrite } from "@/hooks/editor/use-blocked-write";
import { useServices } from "@/store/services";
import { useObservable } from "@/store/use-observable";
import { PICTURE_SOURCES, usePictureSources } from "./use-picture-sources";

const INVITATION = `Add ${MIN_ITEM_COUNT} or more pictures`;
/** In a shorter window, the illustration would push the buttons out of view. */
const MIN_HEIGHT_FOR_ILLUSTRATION = 760;

/** Its buttons scroll with the content: in the footer, they would leave no room for the title above a keyboard. */
export function EmptyStory(): ReactNode {
  const isImporting = useObservable(useServices().draftTasks.isBusy);
  const isWriteBlocked = useBlockedWrite() !== null;
  const { openSource } = usePictureSources();
  const { height } = useWindowDimensions();

  if (isImporting && !isWriteBlocked) {
    return <Spinner label="Opening the first photo" />;
  }
  return (
    <>
      <View className="mt-1 grow justify-center rounded-card border-2 border-dashed border-outline">
        {height < MIN_HEIGHT_FOR_ILLUSTRATION ? (
          <AppText variant="label" className="p-3 text-center">
            {INVITATION}
          </AppText>
        ) : (
          <StatusMessage icon="gallery" title={INVITATION} message="Take a photo, or choose some." />
        )}
      </View>
      <ButtonRow>
        {PICTURE_SOURCES.map(({ value, label, icon }) => (
          <Button
            key={value}
            label={label}
            icon={icon}
            variant="tinted"
            size="stacked"
            className="flex-1"
            disabled={isWriteBlocked}
            onPress={() => openSource(value, null)}
          />
        ))}
      </ButtonRow>
    </>
  );
}
