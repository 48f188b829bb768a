import type { FileExchange } from "@/platform/file-exchange";
import { chooseFiles } from "./choose-files";
import { readBlob, writeCacheBlob } from "./file-store";

export const fileExchange: FileExchange = {
  async shareFile(uri) {
    const link = document.createElement("a");
    link.href = URL.createObjectURL(await readBlob(uri));
    link.download = decodeURIComponent(uri.slice(uri.lastIndexOf("/") + 1));
    link.click();
  },
  async pickFile() {
    const [file] = await chooseFiles({});
    return file === undefined ? null : writeCacheBlob(file, "file");
  },
};
