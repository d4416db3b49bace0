import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { BillingRequestLineRead } from "@/shared/api/schema.generated";
import { colors, radii, spacing } from "@/shared/theme";
import { AmountText, AppText, SplitRow } from "@/shared/ui";

import { FlagCountNotice } from "./FlagCountNotice";
import { getLineFlag } from "../../requestRules";
import { LineFlagTag } from "../request/LineFlagTag";

interface FlaggedLinesPanelProps {
  /** The lines that are about to be approved. */
  lines: readonly BillingRequestLineRead[];
}

const MAX_LISTED_LINE_COUNT = 20;

/** Repeats the flags in the confirmation of an approval. */
export function FlaggedLinesPanel({ lines }: FlaggedLinesPanelProps): ReactElement | null {
  const { t } = useTranslation();
  const flaggedLines = [
    ...lines.filter((line) => getLineFlag(line) === "rejected"),
    ...lines.filter((line) => getLineFlag(line) === "changed"),
  ];
  const unlistedCount = flaggedLines.length - MAX_LISTED_LINE_COUNT;
  if (flaggedLines.length === 0) return null;

  return (
    <View style={styles.panel}>
      <FlagCountNotice lines={flaggedLines} />
      <View style={styles.lines}>
        <AppText variant="caption">
          {t("billing.answer.acceptsFlagged", { count: flaggedLines.length })}
        </AppText>
        {flaggedLines.slice(0, MAX_LISTED_LINE_COUNT).map((line) => (
          <View key={line.jobId} style={styles.line}>
            <SplitRow end={<AmountText amount={line.amount} />}>
              <AppText variant="bodyStrong" numberOfLines={2}>
                {line.title}
              </AppText>
            </SplitRow>
            <LineFlagTag line={line} />
          </View>
        ))}
        {unlistedCount > 0 && (
          <AppText variant="captionStrong">
            {t("invoices.list.moreJobs", { count: unlistedCount })}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { borderWidth: 1, borderColor: colors.outlineVariant, borderRadius: radii.box },
  lines: { gap: spacing.gap, padding: spacing.gap },
  line: { gap: spacing.tiny },
});
