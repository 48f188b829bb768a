import { Fragment, type ReactNode, useState } from "react";
import { View } from "react-native";
import { AppText } from "@/components/ui/app-text";
import { BasePressable } from "@/components/ui/base-pressable";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import type { VoiceGroup } from "@/services/voice-groups";
import { formatCount } from "@/utils/format-count";
import { RadioRow } from "./radio-row";
import { RowDivider } from "./row-divider";

interface VoiceGroupCardProps {
  group: VoiceGroup;
  selectedVoiceId: string | null;
  isInitiallyExpanded: boolean;
  onSelect: (voiceId: string) => void;
}

/** One language. Its voices are rendered only while it is expanded, since a phone can have 400 in all. */
export function VoiceGroupCard({
  group,
  selectedVoiceId,
  isInitiallyExpanded,
  onSelect,
}: VoiceGroupCardProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  const countText = formatCount(group.voices.length, "voice");

  return (
    <Card>
      <BasePressable
        label={group.languageName}
        accessibilityHint={countText}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        className="min-h-16 flex-row items-center gap-2 px-3.5 py-2"
      >
        <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
          <AppText variant="subheading">{group.languageName}</AppText>
          <AppText variant="detail" color="muted">
            {countText}
          </AppText>
        </View>
        <Icon name={isExpanded ? "chevronDown" : "chevronRight"} />
      </BasePressable>
      {isExpanded && (
        <View role="radiogroup" aria-label={`${group.languageName} voices`}>
          {group.voices.map(({ id, name, regionName }) => (
            <Fragment key={id}>
              <RowDivider />
              <RadioRow
                label={name}
                description={regionName}
                isSelected={id === selectedVoiceId}
                onPress={() => onSelect(id)}
              />
            </Fragment>
          ))}
        </View>
      )}
    </Card>
  );
}
