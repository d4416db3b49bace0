import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { JobRead } from "@/shared/api/schema.generated";
import { radii, spacing, tones } from "@/shared/theme";
import { AppText } from "@/shared/ui";

import { usePriceText } from "../usePriceText";

interface JobSummaryProps {
  job: JobRead;
  /** Shown between the title and the price. */
  children?: ReactNode;
}

export function JobSummary({ job, children }: JobSummaryProps): ReactElement {
  const priceText = usePriceText(job.amount);

  return (
    <View style={styles.box}>
      <AppText variant="bodyStrong">{job.title}</AppText>
      {children}
      <AppText variant="label" tone="primary">
        {priceText}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    gap: 2,
    paddingHorizontal: 14,
    paddingVertical: spacing.gap,
    borderRadius: radii.box,
    backgroundColor: tones.neutral.fill,
  },
});
