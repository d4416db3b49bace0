import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Divider } from "react-native-paper";

import type { BillingRequestRead } from "@/shared/api/schema.generated";
import { useFormatters } from "@/shared/i18n/useFormatters";
import { useCurrentUser } from "@/shared/session/useSession";
import { spacing, type Tone } from "@/shared/theme";
import { AppText, ContentCard, type IconName, QuotedText, TonalIcon } from "@/shared/ui";
import { joinCaptionParts } from "@/shared/utils/text";

import { listRequestEvents, type RequestEvent } from "../../requestHistory";
import { getRequestStatus } from "../../requestTexts";
import { STATE_APPEARANCE } from "../../stateAppearance";

interface RequestStatusCardProps {
  request: BillingRequestRead;
}

const EVENT_APPEARANCE: Record<RequestEvent["kind"], { icon: IconName; tone: Tone }> = {
  sent: { icon: "send", tone: "info" },
  reminded: { icon: "notifications-none", tone: "warning" },
  approved: { icon: "check", tone: "success" },
  rejected: STATE_APPEARANCE.rejected,
  cancelled: STATE_APPEARANCE.cancelled,
};

/** The state of a request, and who did what when. */
export function RequestStatusCard({ request }: RequestStatusCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatters();
  const currentUser = useCurrentUser();
  const status = getRequestStatus(t, request);

  return (
    <ContentCard>
      <View style={styles.row}>
        <TonalIcon icon={status.icon} tone={status.tone} />
        <View style={styles.text}>
          <AppText role="heading" variant="heading">
            {status.title}
          </AppText>
          <AppText variant="caption">{status.description}</AppText>
        </View>
      </View>
      <Divider bold />
      {listRequestEvents(t, request, currentUser.id).map((event) => (
        <View key={event.kind} style={styles.event}>
          <View style={styles.row}>
            <TonalIcon {...EVENT_APPEARANCE[event.kind]} shape="circle" size={28} />
            <View style={styles.text}>
              <AppText variant="bodySmall" color="onSurface">
                {event.description}
              </AppText>
              <AppText variant="caption">
                {joinCaptionParts([formatDate(event.at), formatTime(event.at)])}
              </AppText>
            </View>
          </View>
          {event.reason ? <QuotedText text={event.reason} /> : null}
        </View>
      ))}
    </ContentCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.gap },
  text: { flex: 1 },
  event: { gap: spacing.small },
});
