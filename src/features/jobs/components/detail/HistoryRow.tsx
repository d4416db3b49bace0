import { isToday } from "date-fns";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { JobEventKind, JobEventRead } from "@/shared/api/schema.generated";
import { useFormatters } from "@/shared/i18n/useFormatters";
import { useCurrentUser } from "@/shared/session/useSession";
import { spacing, type Tone } from "@/shared/theme";
import { AppText, type IconName, QuotedText, SplitRow, TonalIcon } from "@/shared/ui";
import { parseDate } from "@/shared/utils/dates";

interface HistoryRowProps {
  event: JobEventRead;
}

const ICON_SIZE = 28;

const EVENT_ICONS: Record<JobEventKind, { icon: IconName; tone: Tone }> = {
  created: { icon: "add", tone: "info" },
  edited: { icon: "edit", tone: "neutral" },
  done: { icon: "check", tone: "success" },
  reopened: { icon: "undo", tone: "warning" },
  accepted: { icon: "thumb-up", tone: "primary" },
  rejected: { icon: "thumb-down", tone: "error" },
  invoiced: { icon: "receipt-long", tone: "primary" },
  invoice_unlinked: { icon: "link-off", tone: "warning" },
};

export function HistoryRow({ event }: HistoryRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatAmount, formatDay, formatTime } = useFormatters();
  const currentUser = useCurrentUser();
  const { kind, actor, at, amount, reason, invoiceNumber } = event;
  const actorKey = actor?.id === currentUser.id ? "byCurrentUser" : "byOther";
  const name = actor?.displayName ?? t("common.deletedUser");
  const timeText = isToday(parseDate(at)) ? formatTime(at) : formatDay(at);

  return (
    <View style={styles.event}>
      <View accessible style={styles.row}>
        <TonalIcon {...EVENT_ICONS[kind]} shape="circle" size={ICON_SIZE} />
        <SplitRow end={<AppText variant="caption">{timeText}</AppText>} style={styles.text}>
          <AppText variant="bodySmall" color="onSurface">
            {t(`jobs.history.${actorKey}.${kind}`, { name, invoiceNumber })}
          </AppText>
          {amount !== null && <AppText variant="caption">{formatAmount(amount)}</AppText>}
        </SplitRow>
      </View>
      {reason !== null && (
        <View style={styles.reason}>
          <QuotedText text={reason} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  event: { gap: 6 },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.gap },
  text: { flex: 1 },
  reason: { marginLeft: ICON_SIZE + spacing.gap },
});
