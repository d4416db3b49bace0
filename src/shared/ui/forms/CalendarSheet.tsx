import { addYears } from "date-fns/addYears";
import { endOfYear } from "date-fns/endOfYear";
import { parseISO } from "date-fns/parseISO";
import { startOfYear } from "date-fns/startOfYear";
import { subYears } from "date-fns/subYears";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { PaperProvider } from "react-native-paper";
import { Calendar, enGB, it, registerTranslation } from "react-native-paper-dates";

import { useLanguage } from "@/shared/i18n/useLanguage";
import { colors, paperTheme } from "@/shared/theme";
import { toCalendarDate } from "@/shared/utils/dates";

import { AppIcon, type IconName } from "../base/AppIcon";
import { BottomSheet } from "../overlays/BottomSheet";

registerTranslation("en", enGB);
registerTranslation("it", it);

/** Every date is a calendar date in the format "YYYY-MM-DD". */
interface CalendarSheetProps {
  visible: boolean;
  title: string;
  value: string | null;
  /** By default 1 January, ten years ago. */
  minDate?: string;
  /** By default 31 December, two years ahead. */
  maxDate?: string;
  onSelect: (calendarDate: string) => void;
  /** Also called when a day is selected. */
  onClose: () => void;
}

const MAX_PAST_YEARS = 10;
const MAX_FUTURE_YEARS = 2;
const SIX_WEEK_CALENDAR_HEIGHT = 428;

// The calendar draws the month in onSurfaceVariant at 70% opacity, which has too little contrast.
const CALENDAR_THEME = {
  ...paperTheme,
  colors: { ...paperTheme.colors, onSurfaceVariant: colors.onSurface },
};

/** The MaterialIcons equivalent of each icon name that the calendar passes to Paper. */
const CALENDAR_ICONS: Record<string, IconName> = {
  "chevron-left": "chevron-left",
  "chevron-right": "chevron-right",
  "menu-down": "arrow-drop-down",
  "menu-up": "arrow-drop-up",
};

function renderCalendarIcon({
  name,
  size,
}: {
  name: string;
  size: number;
}): ReactElement | undefined {
  const iconName = CALENDAR_ICONS[name];
  return iconName && <AppIcon name={iconName} size={size} color={colors.primary} />;
}

const CALENDAR_SETTINGS = { icon: renderCalendarIcon };

export function CalendarSheet({
  visible,
  title,
  value,
  minDate,
  maxDate,
  onSelect,
  onClose,
}: CalendarSheetProps): ReactElement {
  const language = useLanguage();
  const today = new Date();
  const selectedDate = value ? parseISO(value) : undefined;
  const startDate = minDate ? parseISO(minDate) : startOfYear(subYears(today, MAX_PAST_YEARS));
  const endDate = maxDate ? parseISO(maxDate) : endOfYear(addYears(today, MAX_FUTURE_YEARS));
  // The calendar counts its months from today and opens at `selectedDate`, so it must list both.
  const years = [startDate, endDate, today, selectedDate ?? today].map((date) =>
    date.getFullYear(),
  );

  function selectDate({ date }: { date: Date | undefined }): void {
    if (date) {
      onClose();
      onSelect(toCalendarDate(date));
    }
  }

  return (
    <BottomSheet visible={visible} title={title} body="plain" onClose={onClose}>
      <View style={styles.calendar}>
        <PaperProvider theme={CALENDAR_THEME} settings={CALENDAR_SETTINGS}>
          <Calendar
            mode="single"
            locale={language}
            startWeekOnMonday
            date={selectedDate}
            startYear={Math.min(...years)}
            endYear={Math.max(...years)}
            validRange={{ startDate, endDate }}
            onChange={selectDate}
          />
        </PaperProvider>
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  calendar: { height: SIX_WEEK_CALENDAR_HEIGHT, flexShrink: 1 },
});
