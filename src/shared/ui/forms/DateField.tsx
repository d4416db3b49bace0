import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useFormatters } from "@/shared/i18n/useFormatters";

import { CalendarSheet } from "./CalendarSheet";
import { FieldLayout, type FieldLayoutProps } from "./FieldLayout";
import { inputStyles } from "./inputStyles";
import { AppIcon } from "../base/AppIcon";
import { AppText } from "../base/AppText";
import { Touchable } from "../base/Touchable";

/** Every date is a calendar date in the format "YYYY-MM-DD". */
interface DateFieldProps extends Pick<FieldLayoutProps, "label" | "hint" | "error" | "style"> {
  value: string;
  maxDate?: string;
  onChange: (calendarDate: string) => void;
}

export function DateField({
  value,
  maxDate,
  onChange,
  ...layoutProps
}: DateFieldProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const formattedDate = formatDate(value);

  return (
    <FieldLayout {...layoutProps}>
      <Touchable
        aria-label={`${layoutProps.label}, ${formattedDate}`}
        onPress={() => setIsCalendarOpen(true)}
        style={inputStyles.box}
      >
        <AppText color="onSurface" style={styles.value}>
          {formattedDate}
        </AppText>
        <AppIcon name="event" size={20} />
      </Touchable>
      <CalendarSheet
        visible={isCalendarOpen}
        title={t("ui.chooseDate")}
        value={value}
        maxDate={maxDate}
        onSelect={onChange}
        onClose={() => setIsCalendarOpen(false)}
      />
    </FieldLayout>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1 },
});
