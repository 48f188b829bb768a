import { wakeLock } from "@/platform/expo/wake-lock";

const mockActiveTags = new Set();

jest.mock("expo-keep-awake", () => ({
  activateKeepAwakeAsync: async (tag) => mockActiveTags.add(tag),
  deactivateKeepAwake: async (tag) => mockActiveTags.delete(tag),
}));

test("keeps the screen on until every lock is released", () => {
  const releaseFirstLock = wakeLock.acquireLock();
  const releaseSecondLock = wakeLock.acquireLock();

  releaseFirstLock();
  expect(mockActiveTags.size).toBe(1);

  releaseSecondLock();
  expect(mockActiveTags.size).toBe(0);
});
