export interface Printer {
  /** Opens the system print dialog for `html`, which can reference no local file. Also resolves on cancel. */
  printHtml(html: string): Promise<void>;
}
