import { useEffect, useRef, useState } from "react";
import { useDialogs } from "@/components/ui/use-dialogs";
import type { PrintLayout } from "@/domain/print/print-document";
import type { Story } from "@/domain/story";
import { useErrorToast } from "@/hooks/use-error-toast";
import { preparePrintJob } from "@/services/story-printer";
import { useServices } from "@/store/services";
import { formatCount } from "@/utils/format-count";

interface StoryPrinting {
  /** The number of pictures that are ready, or null while no print job is running. */
  completedCount: number | null;
  /** Prepares the document and opens the system print dialog. Leaving the screen cancels it. */
  printStory(layout: PrintLayout): Promise<void>;
}

export function useStoryPrinting(story: Story): StoryPrinting {
  const services = useServices();
  const { confirmAction } = useDialogs();
  const runWithErrorToast = useErrorToast();
  const abortControllerRef = useRef<AbortController | null>(null);
  const [completedCount, setCompletedCount] = useState<number | null>(null);

  useEffect(() => () => abortControllerRef.current?.abort(), []);

  function confirmMissingPictures(missingPictureCount: number): Promise<boolean | null> {
    return confirmAction({
      icon: "print",
      title: `${formatCount(missingPictureCount, "picture is", "pictures are")} missing`,
      message: "Edit the story to replace missing pictures.",
      confirmLabel: "Print anyway",
      cancelLabel: "Not now",
    });
  }

  async function runPrintJob(layout: PrintLayout, signal: AbortSignal): Promise<void> {
    const job = await preparePrintJob(services, story, { layout, signal, onProgress: setCompletedCount });
    if (job !== null && (job.missingPictureCount === 0 || (await confirmMissingPictures(job.missingPictureCount)))) {
      await services.platform.printer.printHtml(job.html);
    }
  }

  async function printStory(layout: PrintLayout): Promise<void> {
    const abortController = new AbortController();
    abortControllerRef.current = abortController;
    setCompletedCount(0);
    await runWithErrorToast("The story was not printed.", () => runPrintJob(layout, abortController.signal));
    setCompletedCount(null);
  }

  return { completedCount, printStory };
}
