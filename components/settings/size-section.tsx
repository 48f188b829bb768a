import type { ReactNode } from "react";
import { Card } from "@/components/ui/card";
import { Section } from "@/components/ui/section";
import { settingsSchema } from "@/domain/settings";
import { useSettingsUpdate } from "@/hooks/settings/use-settings-update";
import { useSetting } from "@/store/settings";
import { RowDivider } from "./row-divider";
import { SegmentedRow } from "./segmented-row";

const FONT_SIZE_OPTIONS = settingsSchema.shape.fontSize.options.map((value) => ({ value, label: value }));
const PICTURE_SIZE_OPTIONS = settingsSchema.shape.pictureSize.options.map((value) => ({ value, label: value }));

export function SizeSection(): ReactNode {
  const fontSize = useSetting("fontSize");
  const pictureSize = useSetting("pictureSize");
  const updateSettings = useSettingsUpdate();

  return (
    <Section title="Size">
      <Card>
        <SegmentedRow
          label="Text size"
          options={FONT_SIZE_OPTIONS}
          selectedValue={fontSize}
          onChange={(value) => updateSettings({ fontSize: value })}
        />
        <RowDivider />
        <SegmentedRow
          label="Picture size"
          options={PICTURE_SIZE_OPTIONS}
          selectedValue={pictureSize}
          onChange={(value) => updateSettings({ pictureSize: value })}
        />
      </Card>
    </Section>
  );
}
