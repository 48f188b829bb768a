import { type ReactNode, useState } from "react";
import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";

/** "OK" hides it until the next launch. */
export function UnreadableRecordNotice({ title, message }: { title: string; message: string }): ReactNode {
  const [isDismissed, setIsDismissed] = useState(false);

  if (isDismissed) {
    return null;
  }
  return (
    <Notice icon="warning" title={title} message={message}>
      <Button
        label="OK"
        accessibleName={`OK: ${title}`}
        icon="check"
        variant="subtle"
        size="small"
        className="grow"
        onPress={() => setIsDismissed(true)}
      />
    </Notice>
  );
}
