import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { JobEventRead } from "@/shared/api/schema.generated";
import { useFormatters } from "@/shared/i18n/useFormatters";
import { useLanguage } from "@/shared/i18n/useLanguage";
import { AppText, BottomSheet } from "@/shared/ui";
import { isVatDue } from "@/shared/utils/vat";

import { formatNetPrice, formatPriceWithVat } from "../../jobPrice";
import { useEventTitle } from "../../timeline/useEventTitle";
import { PriceItemList } from "../post/PriceItemList";

interface SnapshotSheetProps {
  visible: boolean;
  event: JobEventRead;
  onClose: () => void;
}

/** The job's text and price as `event` recorded them. */
export function SnapshotSheet({ visible, event, onClose }: SnapshotSheetProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { formatDate, formatTime } = useFormatters();
  const eventTitle = useEventTitle(event);
  const hasVat = isVatDue(event.vatRate) && event.isBillable && event.amount !== null;

  return (
    <BottomSheet
      visible={visible}
      title={t("jobs.history.snapshotTitle")}
      subtitle={`${eventTitle} · ${formatDate(event.at)}, ${formatTime(event.at)}`}
      onClose={onClose}
    >
      <AppText selectable variant="heading">
        {event.title}
      </AppText>
      {event.description ? <AppText selectable>{event.description}</AppText> : null}
      <PriceItemList job={event} />
      <View>
        <AppText variant="bodyBold">{formatNetPrice(event, language)}</AppText>
        {hasVat && <AppText variant="caption">{formatPriceWithVat(event, language)}</AppText>}
      </View>
    </BottomSheet>
  );
}
