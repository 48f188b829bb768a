import { createReceivePath } from "@/domain/archive/receive-path";

/** Opens a file from another app in the Receive screen. Other links are ignored: they would bypass the supporter lock. */
export function redirectSystemPath({ path, initial }: { path: string; initial: boolean }): string | null {
  if (/^(content|file):/i.test(path)) {
    return createReceivePath(path);
  }
  return initial ? "/" : null;
}
