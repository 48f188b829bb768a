import AsyncStorage from "@react-native-async-storage/async-storage";
import { keyValueStore } from "@/platform/expo/key-value-store";

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);

test("returns values in the order of the keys, with null for an absent key", async () => {
  await keyValueStore.setValue("first", "1");
  await keyValueStore.setValue("second", "2");

  expect(await keyValueStore.getValues(["second", "absent", "first"])).toEqual(["2", null, "1"]);
});

test("rejects a write that the database refuses", async () => {
  AsyncStorage.setItem.mockRejectedValueOnce(new Error("database or disk is full"));

  await expect(keyValueStore.setValue("first", "1")).rejects.toThrow("full");
});
