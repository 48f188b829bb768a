import { printAsync } from "expo-print";
import type { Printer } from "@/platform/printer";
import { hasErrorCode } from "./has-error-code";

/**
 * A4 with 12 mm margins, in points. iOS lays the pages out before its dialog opens, by default on the shorter US Letter.
 * Android uses the paper that the user chooses, and the margins of the document's @page rule.
 */
const IOS_PAGE_OPTIONS = { width: 595, height: 842, margins: { top: 34, right: 34, bottom: 34, left: 34 } };

export const printer: Printer = {
  async printHtml(html) {
    try {
      await printAsync({ html, ...IOS_PAGE_OPTIONS });
    } catch (error) {
      // iOS rejects when the user closes the print dialog.
      if (!hasErrorCode(error, "ERR_PRINT_INCOMPLETE")) {
        throw error;
      }
    }
  },
};
