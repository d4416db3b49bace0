import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";

import type { BillingRequestRead } from "@/shared/api/schema.generated";
import { useRootNavigation } from "@/shared/navigation/routes";
import { radii, spacing } from "@/shared/theme";
import { AppText, SplitRow, Touchable } from "@/shared/ui";

interface RequestCardHeaderProps {
  request: BillingRequestRead;
  caption: string;
  /** An amount or tag beside the project's name. */
  end: ReactNode;
  /** Content without controls, shown below the caption. */
  children?: ReactNode;
}

/** The part of a request's card that opens the request. It extends over the card's padding. */
export function RequestCardHeader({
  request,
  caption,
  end,
  children,
}: RequestCardHeaderProps): ReactElement {
  const navigation = useRootNavigation();

  return (
    <Touchable
      onPress={() => navigation.navigate("BillingRequest", { billingRequestId: request.id })}
      style={styles.header}
    >
      <SplitRow end={end}>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {request.projectName}
        </AppText>
      </SplitRow>
      <AppText variant="caption">{caption}</AppText>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  header: {
    margin: -spacing.page,
    marginBottom: -spacing.gap,
    padding: spacing.page,
    paddingBottom: spacing.gap,
    borderRadius: radii.card,
  },
});
