import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "@/shared/theme";
import { AppIcon, AppText } from "@/shared/ui";

import { InsetBox } from "./InsetBox";
import { excerptDifference } from "../excerptDifference";
import type { JobChange } from "../jobChanges";

interface JobChangeListProps {
  changes: JobChange[];
}

const MULTILINE_FIELD_NAMES: JobChange["fieldName"][] = ["priceItems", "title", "description"];

function ChangeRow({ fieldName, oldText, newText }: JobChange): ReactElement {
  const { t } = useTranslation();
  const hasOldText = oldText !== "";
  const newExcerpt = excerptDifference(newText, oldText) || t("jobs.changes.none");
  const isInline = !MULTILINE_FIELD_NAMES.includes(fieldName);

  // Screen readers do not announce a strikethrough, so each text has a hint.
  return (
    <View style={styles.change}>
      <AppText variant="label">{t(`jobs.fields.${fieldName}`)}</AppText>
      <View style={[styles.texts, isInline && styles.inlineTexts]}>
        {hasOldText && (
          <AppText
            accessibilityHint={t("jobs.changes.before")}
            variant="bodySmall"
            color="onSurfaceVariant"
            style={styles.oldText}
          >
            {excerptDifference(oldText, newText)}
          </AppText>
        )}
        {hasOldText && isInline && <AppIcon name="arrow-forward" size={14} />}
        <AppText accessibilityHint={t("jobs.changes.after")} variant="label" color="bodyText">
          {newExcerpt}
        </AppText>
      </View>
    </View>
  );
}

/** Shows each change's old value beside its new one. Renders nothing without changes. */
export function JobChangeList({ changes }: JobChangeListProps): ReactElement | null {
  if (changes.length === 0) return null;

  return (
    <InsetBox>
      {changes.map((change) => (
        <ChangeRow key={change.fieldName} {...change} />
      ))}
    </InsetBox>
  );
}

const styles = StyleSheet.create({
  change: { gap: 2 },
  texts: { columnGap: spacing.tiny, rowGap: 2 },
  inlineTexts: { flexDirection: "row", flexWrap: "wrap", alignItems: "center" },
  oldText: { textDecorationLine: "line-through" },
});
