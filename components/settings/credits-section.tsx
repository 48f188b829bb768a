import type { ReactNode } from "react";
import builtInStories from "@/assets/built-in-stories.json";
import { Card } from "@/components/ui/card";
import { Section } from "@/components/ui/section";
import { SYMBOL_SETS } from "@/domain/symbol-sets";
import { InfoRow } from "./info-row";
import { RowDivider } from "./row-divider";

const PHOTOGRAPH_CREDITS = [
  `${builtInStories.credit}. Licence: ${builtInStories.license}.`,
  builtInStories.stories.map(({ title, contributor }) => `${title}: ${contributor}`).join("\n"),
];
const SYMBOL_CREDITS = [
  ...Object.values(SYMBOL_SETS).map((symbolSet) => symbolSet.attribution),
  "Symbol search uses WordNet 3.1, copyright 2011 Princeton University.",
];
const INTERFACE_CREDITS = [
  "Atkinson Hyperlegible Next by the Braille Institute. Licence: SIL Open Font License 1.1.",
  "Material Symbols by Google. Licence: Apache 2.0. On iPhone and iPad, SF Symbols by Apple.",
  "Language names from Unicode CLDR. Licence: Unicode 3.0.",
];

export function CreditsSection(): ReactNode {
  return (
    <Section title="Credits">
      <Card>
        <InfoRow icon="picture" tone="teal" title="Photographs" paragraphs={PHOTOGRAPH_CREDITS} />
        <RowDivider />
        <InfoRow icon="symbols" tone="purple" title="Symbols" paragraphs={SYMBOL_CREDITS} />
        <RowDivider />
        <InfoRow icon="textSize" tone="pink" title="Text and icons" paragraphs={INTERFACE_CREDITS} />
      </Card>
    </Section>
  );
}
