import { useEffect, useState } from "react";
import { getSymbolImageId, type SymbolEntry } from "@/domain/symbols/symbol-index";
import { useServices } from "@/store/services";

type ImageState = { uri: string } | "loading" | "failed";

export function useSymbolImage(symbol: SymbolEntry): ImageState {
  const { symbolCatalog } = useServices();
  const { setId, packNumber, byteOffset, byteCount } = symbol;
  const imageId = getSymbolImageId(symbol);
  // Holding the id with the state keeps a recycled list cell from showing its previous picture.
  const [result, setResult] = useState<{ imageId: string; state: ImageState } | null>(null);

  useEffect(() => {
    let isCurrent = true;
    function publishState(state: ImageState): void {
      if (isCurrent) {
        setResult({ imageId, state });
      }
    }
    symbolCatalog.readImageUri({ setId, packNumber, byteOffset, byteCount }).then(
      (uri) => publishState({ uri }),
      () => publishState("failed"),
    );
    return () => {
      isCurrent = false;
    };
  }, [symbolCatalog, imageId, setId, packNumber, byteOffset, byteCount]);

  return result?.imageId === imageId ? result.state : "loading";
}
