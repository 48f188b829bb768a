import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { ReceiveScreen } from "@/components/transfer/receive-screen";

export default function ReceiveRoute(): ReactNode {
  const { uri = "" } = useLocalSearchParams<{ uri?: string }>();

  // A file that arrives while this route is open changes its parameter.
  return <ReceiveScreen key={uri} fileUri={uri} />;
}
