import { FlashList, type FlashListRef, type ListRenderItemInfo } from "@shopify/flash-list";
import { useFormikContext } from "formik";
import { type ReactElement, useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet } from "react-native";

import { MAX_LENGTHS } from "@/shared/api/limits.generated";
import type { BillingRequestLineRead, BillingRequestRead } from "@/shared/api/schema.generated";
import { spacing } from "@/shared/theme";
import {
  CardListItem,
  ContentCard,
  FormikField,
  PullToRefresh,
  useListContentStyle,
} from "@/shared/ui";

import { AnswerIntroCard } from "./AnswerIntroCard";
import { RequestLineRow } from "./RequestLineRow";
import type { AnswerValues } from "../../useAnswerForm";

interface AnswerFormProps {
  request: BillingRequestRead;
  onRefresh: () => Promise<unknown>;
}

export function AnswerForm({ request, onRefresh }: AnswerFormProps): ReactElement {
  const { t } = useTranslation();
  const contentStyle = useListContentStyle();
  const listRef = useRef<FlashListRef<BillingRequestLineRead>>(null);
  const { values, errors, submitCount, setValues } = useFormikContext<AnswerValues>();

  // The reason is the only field and the list's last item, so the end of the list must be visible.
  useEffect(() => {
    const subscription = Keyboard.addListener("keyboardDidShow", () =>
      listRef.current?.scrollToEnd(),
    );
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    if (submitCount > 0 && errors.reason) listRef.current?.scrollToEnd();
  }, [submitCount, errors.reason]);

  function setJobChecked(jobId: string, isChecked: boolean): void {
    const otherJobIds = values.uncheckedJobIds.filter((id) => id !== jobId);
    void setValues({
      ...values,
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
          line={line}
          outcome={values.uncheckedJobIds.includes(line.jobId) ? "deferred" : "included"}
          onChange={(isChecked) => setJobChecked(line.jobId, isChecked)}
        />
      </CardListItem>
    );
  }

  return (
    <FlashList
      ref={listRef}
      data={request.lines}
      keyExtractor={(line) => line.jobId}
      renderItem={renderLine}
      ListHeaderComponent={<AnswerIntroCard request={request} />}
      ListFooterComponent={
        <ContentCard style={styles.reasonCard}>
          <FormikField
            multiline
            name="reason"
            label={t("billing.answer.reason")}
            placeholder={t("billing.answer.reasonPlaceholder")}
            maxLength={MAX_LENGTHS.BillingRequestRejection.reason}
          />
        </ContentCard>
      }
      keyboardShouldPersistTaps="handled"
      refreshControl={<PullToRefresh onRefresh={onRefresh} />}
      contentContainerStyle={contentStyle}
    />
  );
}

const styles = StyleSheet.create({
  reasonCard: { marginTop: spacing.gap },
});
