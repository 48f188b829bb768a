import type { Printer } from "@/platform/printer";

export const printer: Printer = {
  async printHtml(html) {
    const frame = Object.assign(document.createElement("iframe"), { srcdoc: html, hidden: true });
    const loadEvent = new Promise((resolve) => frame.addEventListener("load", resolve));
    document.body.append(frame);
    await loadEvent;
    frame.contentWindow?.addEventListener("afterprint", () => frame.remove());
    frame.contentWindow?.print();
  },
};
