import { PRINT_FONT_FAMILY } from "@/domain/print/print-fonts";

/**
 * Sets no paper size and only relative widths, so it fits both A4 and Letter. It uses borders because printers
 * omit backgrounds. Each row has a block wrapper because WebKit ignores break-inside on flex items.
 */
export const PRINT_STYLE_SHEET = `
@page { margin: 12mm; }
* { box-sizing: border-box; margin: 0; }
body { font-family: "${PRINT_FONT_FAMILY}", sans-serif; line-height: 1.3; color: #1B1B1F; overflow-wrap: break-word; }
h1 { font-size: 24pt; line-height: 1.2; }
section { padding-top: 3mm; break-inside: avoid; page-break-inside: avoid; }
.row { display: flex; justify-content: space-between; }
figure { display: flex; flex-direction: column; width: 49.2%; padding: 3mm; }
.picture { position: relative; display: flex; }
img { position: absolute; top: 0; left: 0; width: 100%; height: 100%; object-fit: contain; }
.missing { margin: auto; font-size: 14pt; color: #57534C; }
figcaption { display: flex; align-items: baseline; gap: 3mm; margin-top: 3mm; font-size: 17pt; }
figcaption p { flex: 1; min-width: 0; white-space: pre-line; }
.long-captions figcaption { font-size: 14pt; }
footer p { margin-top: 2mm; font-size: 9pt; color: #57534C; }

.sheet figure { border: 1pt solid #C9C4BB; border-radius: 4mm; }
.sheet .picture { height: 50mm; }
.number { width: 1.6em; border: 1.5pt solid; border-radius: 50%; font-weight: 700; line-height: calc(1.6em - 3pt); text-align: center; color: #1E46B4; }

.cards h1 { font-size: 14pt; }
.cards figure { min-height: 75mm; border: 1pt dashed #57534C; }
.cards.long-captions figure { min-height: 110mm; }
.cards .picture { flex: 1; min-height: 28mm; }
.cards figcaption { text-align: center; }
`;
