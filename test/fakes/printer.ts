export function createFakePrinter() {
  const printedDocuments = [];

  return { printedDocuments, printHtml: async (html) => void printedDocuments.push(html) };
}
