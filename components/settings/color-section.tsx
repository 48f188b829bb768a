import type { ReactNode } from "react";
import { Card } from "@/components/ui/card";
import { Section } from "@/components/ui/section";
import { BACKGROUND_PALETTE, FRAME_PALETTE, TEXT_PALETTE } from "@/domain/palettes";
import { PaletteRow } from "./palette-row";
import { RowDivider } from "./row-divider";

export function ColorSection(): ReactNode {
  return (
    <Section title="Colours">
      <Card>
        <PaletteRow label="Background" settingName="backgroundColor" palette={BACKGROUND_PALETTE} />
        <RowDivider />
        <PaletteRow label="Text" settingName="textColor" palette={TEXT_PALETTE} />
        <RowDivider />
        <PaletteRow label="Frame" settingName="frameColor" palette={FRAME_PALETTE} />
      </Card>
    </Section>
  );
}
