import type { ReactNode } from "react";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { StatusMessage } from "@/components/ui/status-message";
import { ArchiveError } from "@/domain/archive/archive-error";
import { describeOmissions } from "@/domain/archive/omissions";
import { useFilePicker } from "@/hooks/transfer/use-file-picker";
import { useAnnouncement } from "@/hooks/use-announcement";
import { TransferPage } from "./transfer-page";
import { describeImportFailure } from "./transfer-text";

interface ImportFailureScreenProps {
  error: unknown;
  onRetry: () => void;
}

export function ImportFailureScreen({ error, onRetry }: ImportFailureScreenProps): ReactNode {
  const pickFile = useFilePicker("replace");
  const { title, message } = describeImportFailure(error);
  const isFileAtFault = error instanceof ArchiveError;
  const reasons = isFileAtFault ? describeOmissions(error.omissions) : [];
  useAnnouncement(title);

  return (
    <TransferPage
      footer={
        isFileAtFault ? (
          <Button label="Choose a file" icon="folder" variant="primary" onPress={pickFile} />
        ) : (
          <Button label="Try again" icon="repeat" variant="primary" onPress={onRetry} />
        )
      }
    >
      <StatusMessage icon="warning" tone="warning" title={title} message={[message, ...reasons].join("\n")}>
        <AppText variant="detail" className="text-center">
          Your stories have not changed.
        </AppText>
      </StatusMessage>
    </TransferPage>
  );
}
