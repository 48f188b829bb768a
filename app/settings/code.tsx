import { router } from "expo-router";
import type { ReactNode } from "react";
import { CodeEntryScreen } from "@/components/lock/code-entry-screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { useCodeSetup } from "@/hooks/settings/use-code-setup";

export default function CodeRoute(): ReactNode {
  const { isConfirming, errorMessage, submitCode } = useCodeSetup(router.back);

  return (
    <CodeEntryScreen
      header={<ScreenHeader />}
      title={isConfirming ? "Enter it again" : "Choose a code"}
      message={isConfirming ? "Use the same 4 digits." : "Enter 4 digits."}
      errorMessage={errorMessage}
      onSubmit={submitCode}
    />
  );
}
