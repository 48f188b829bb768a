import { Fragment, type ReactNode } from "react";
import { Card } from "@/components/ui/card";
import { settingsSchema } from "@/domain/settings";
import { useSettingsUpdate } from "@/hooks/settings/use-settings-update";
import { FILTER_DURATIONS_MS } from "@/services/tap-filter";
import { useSetting } from "@/store/settings";
import { TAP_FILTER_LABELS } from "./option-labels";
import { RadioRow } from "./radio-row";
import { RowDivider } from "./row-divider";

export function TapFilterCard(): ReactNode {
  const selectedFilter = useSetting("repeatedTapFilter");
  const updateSettings = useSettingsUpdate();

  return (
    <Card role="radiogroup" aria-label="Ignore repeated taps">
      {settingsSchema.shape.repeatedTapFilter.options.map((filter, index) => (
        <Fragment key={filter}>
          {index > 0 && <RowDivider />}
          <RadioRow
            label={TAP_FILTER_LABELS[filter]}
            description={
              filter === "off" ? "Every tap counts" : `1 tap in ${FILTER_DURATIONS_MS[filter] / 1000} seconds`
            }
            isSelected={filter === selectedFilter}
            onPress={() => updateSettings({ repeatedTapFilter: filter })}
          />
        </Fragment>
      ))}
    </Card>
  );
}
