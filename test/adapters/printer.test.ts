import { printAsync } from "expo-print";
import { printer } from "@/platform/expo/printer";

jest.mock("expo-print", () => ({ printAsync: jest.fn() }));

function rejectPrint(code) {
  printAsync.mockRejectedValueOnce(Object.assign(new Error(code), { code }));
}

test("resolves when the user closes the print dialog", async () => {
  rejectPrint("ERR_PRINT_INCOMPLETE");

  await expect(printer.printHtml("<p>Lunch</p>")).resolves.toBeUndefined();
});

test("rejects when the print job fails", async () => {
  rejectPrint("ERR_PRINTING_JOB_FAILED");

  await expect(printer.printHtml("<p>Lunch</p>")).rejects.toThrow("ERR_PRINTING_JOB_FAILED");
});
