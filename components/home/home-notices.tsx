import type { ReactNode } from "react";
import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { STORAGE_FULL_ADVICE, useErrorToast } from "@/hooks/use-error-toast";
import { useServices } from "@/store/services";
import { useObservable } from "@/store/use-observable";
import { formatCount } from "@/utils/format-count";
import { DraftNotice } from "./draft-notice";
import { RecoveredPicturesNotice } from "./recovered-pictures-notice";
import { UnreadableRecordNotice } from "./unreadable-record-notice";

/** Reports what start-up found: an unfinished draft, and anything that could not be read or installed. */
export function HomeNotices(): ReactNode {
  const { startUp } = useServices();
  const state = useObservable(startUp.state);
  const runWithErrorToast = useErrorToast();

  return (
    <>
      <DraftNotice />
      <RecoveredPicturesNotice />
      {!state.areBuiltInStoriesInstalled && (
        <Notice icon="warning" title="The ready-made stories were not added" message={STORAGE_FULL_ADVICE}>
          <Button
            label="Try again"
            icon="repeat"
            variant="primary"
            size="medium"
            className="grow"
            onPress={() => runWithErrorToast("They were still not added.", startUp.installBuiltInStories)}
          />
        </Notice>
      )}
      {state.unreadableStoryCount > 0 && (
        <UnreadableRecordNotice
          title={`${formatCount(state.unreadableStoryCount, "story", "stories")} did not open`}
          message="Nothing has been deleted. Try updating the app, or restore a backup in Settings."
        />
      )}
      {state.isDraftUnreadable && (
        <UnreadableRecordNotice
          title="An unfinished story did not open"
          message="Your saved stories are not affected."
        />
      )}
      {state.areSettingsUnreadable && (
        <UnreadableRecordNotice
          title="Your settings did not open"
          message="The app started with its standard settings."
        />
      )}
    </>
  );
}
