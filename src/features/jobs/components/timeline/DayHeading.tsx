import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useFormatters } from "@/shared/i18n/useFormatters";
import { AppText } from "@/shared/ui";

import { useStartOfToday } from "../../useStartOfToday";

interface DayHeadingProps {
  time: number;
}

export function DayHeading({ time }: DayHeadingProps): ReactElement {
  const { t } = useTranslation();
  const { formatWeekday } = useFormatters();
  const ageDays = differenceInCalendarDays(useStartOfToday(), time);

  function getLabel(): string {
    if (ageDays === 0) return t("jobs.history.today");
    return ageDays === 1 ? t("dates.yesterdayTitle") : formatWeekday(time);
  }

  return (
    <AppText role="heading" variant="label" color="onSurfaceVariant">
      {getLabel()}
    </AppText>
  );
}
