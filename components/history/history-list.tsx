import { FlashList, type ListRenderItemInfo } from "@shopify/flash-list";
import { type ReactElement, type ReactNode, useState } from "react";
import { View } from "react-native";
import { Notice } from "@/components/ui/notice";
import { ScreenTitle } from "@/components/ui/screen-title";
import { Section } from "@/components/ui/section";
import { formatDayHeading, type HistoryGroup } from "@/domain/history";
import { HistoryCard } from "./history-card";

const COUNTING_EXPLANATION =
  "With help: after a hint or a wrong try, or with a word or sentence given.\n" +
  "Naming and telling are self-reported with “I said it”. The app does not judge speech.";

export function HistoryList({ groups }: { groups: readonly HistoryGroup[] }): ReactNode {
  const [now] = useState(() => new Date());

  function renderGroup({ item: group, index }: ListRenderItemInfo<HistoryGroup>): ReactElement {
    const isFirstOfDay = groups[index - 1]?.date !== group.date;
    const card = <HistoryCard group={group} />;
    return (
      <View className={isFirstOfDay ? "pt-4" : "pt-3"}>
        {isFirstOfDay ? <Section title={formatDayHeading(group.date, now)}>{card}</Section> : card}
      </View>
    );
  }

  return (
    <FlashList
      data={groups}
      keyExtractor={({ date, story }) => `${date}:${story.id}`}
      renderItem={renderGroup}
      tabIndex={0}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={<ScreenTitle title="History" subtitle="Pictures done alone and with help." />}
      ListFooterComponent={
        <View className="pt-6">
          <Notice icon="info" tone="primary" title="How it is counted" message={COUNTING_EXPLANATION} />
        </View>
      }
      contentContainerStyle={{ paddingHorizontal: 16, paddingTop: 4, paddingBottom: 12 }}
    />
  );
}
