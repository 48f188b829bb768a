/**
 * Returns the path of the screen that receives the file at `fileUri`. The router decodes a parameter twice, in the
 * query and in useLocalSearchParams, and Android grants access to a content URI only in its original encoding.
 */
export function createReceivePath(fileUri: string): `/transfer/receive?${string}` {
  return `/transfer/receive?uri=${encodeURIComponent(encodeURIComponent(fileUri))}`;
}
