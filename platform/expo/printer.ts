import { printAsync } from "expo-print";
import type { Printer } from "@/platform/printer";
import { hasErrorCode } from "./has-error-code";

/** 14 mm in points. iOS takes the margins from this option, and Android from the document's @page rule. */
const PAGE_MARGINS = { top: 40, right: 40, bottom: 40, left: 40 };

export const printer: Printer = {
  async printHtml(html) {
    try {
      await printAsync({ html, margins: PAGE_MARGINS });
    } catch (error) {
      // iOS rejects when the user closes the print dialog.
      if (!hasErrorCode(error, "ERR_PRINT_INCOMPLETE")) {
        throw error;
      }
    }
  },
};
