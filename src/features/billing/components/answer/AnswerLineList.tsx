import type { ListRenderItemInfo } from "@shopify/flash-list";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { BillingRequestLineRead, BillingRequestRead } from "@/shared/api/schema.generated";
import { spacing } from "@/shared/theme";
import { CardListItem, PullToRefresh, useListContentStyle, VirtualList } from "@/shared/ui";

import { AnswerIntroCard } from "./AnswerIntroCard";
import { FlagCountNotice } from "./FlagCountNotice";
import { updateAnswerDraft, useAnswerDraft } from "../../answerDrafts";
import { RequestLineRow } from "../request/RequestLineRow";

interface AnswerLineListProps {
  request: BillingRequestRead;
  onRefresh: () => Promise<unknown>;
}

export function AnswerLineList({ request, onRefresh }: AnswerLineListProps): ReactElement {
  const contentStyle = useListContentStyle();
  const { uncheckedJobIds } = useAnswerDraft(request.id);

  function setJobChecked(jobId: string, isChecked: boolean): void {
    const otherJobIds = uncheckedJobIds.filter((id) => id !== jobId);
    updateAnswerDraft(request.id, {
      uncheckedJobIds: isChecked ? otherJobIds : [...otherJobIds, jobId],
    });
  }

  function renderLine({
    item: line,
    index,
  }: ListRenderItemInfo<BillingRequestLineRead>): ReactElement {
    return (
      <CardListItem isFirst={index === 0} isLast={index === request.lines.length - 1}>
        <RequestLineRow
          request={request}
          line={line}
          outcome={uncheckedJobIds.includes(line.jobId) ? "deferred" : "included"}
          onChange={(isChecked) => setJobChecked(line.jobId, isChecked)}
        />
      </CardListItem>
    );
  }

  return (
    <VirtualList
      data={request.lines}
      keyExtractor={(line) => line.jobId}
      renderItem={renderLine}
      ListHeaderComponent={
        <View style={styles.header}>
          <AnswerIntroCard request={request} />
          <FlagCountNotice lines={request.lines} />
        </View>
      }
      refreshControl={<PullToRefresh onRefresh={onRefresh} />}
      contentContainerStyle={contentStyle}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.gap, paddingBottom: spacing.gap },
});
