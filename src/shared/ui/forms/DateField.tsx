import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useFormatters } from "@/shared/i18n/useFormatters";
import { sizes } from "@/shared/theme";

import { CalendarSheet } from "./CalendarSheet";
import { FieldLayout, type FieldLayoutProps } from "./FieldLayout";
import { inputStyles } from "./inputStyles";
import { AppIcon } from "../base/AppIcon";
import { AppText } from "../base/AppText";
import { Touchable } from "../base/Touchable";
import { IconButton } from "../buttons/IconButton";

/** Every date is a calendar date in the format "YYYY-MM-DD". */
interface DateFieldProps extends Pick<FieldLayoutProps, "label" | "hint" | "error" | "style"> {
  value: string | null;
  /** Shown while `value` is null. */
  placeholder?: string;
  minDate?: string;
  maxDate?: string;
  onChange: (calendarDate: string) => void;
  /** Adds a button that removes the date. */
  onClear?: () => void;
}

export function DateField({
  value,
  placeholder,
  minDate,
  maxDate,
  onChange,
  onClear,
  ...layoutProps
}: DateFieldProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const text = value ? formatDate(value) : (placeholder ?? t("ui.chooseDate"));
  const isClearable = value !== null && onClear !== undefined;

  return (
    <FieldLayout {...layoutProps}>
      <View style={styles.field}>
        <Touchable
          aria-label={`${layoutProps.label}, ${text}`}
          onPress={() => setIsCalendarOpen(true)}
          style={[inputStyles.box, isClearable && styles.clearable]}
        >
          <AppText color={value ? "onSurface" : "onSurfaceVariant"} style={styles.value}>
            {text}
          </AppText>
          {!isClearable && <AppIcon name="event" size={20} />}
        </Touchable>
        {isClearable && (
          <IconButton
            icon="close"
            color="onSurfaceVariant"
            label={t("ui.clearField", { label: layoutProps.label })}
            onPress={onClear}
            style={styles.clearButton}
          />
        )}
      </View>
      <CalendarSheet
        visible={isCalendarOpen}
        title={t("ui.chooseDate")}
        value={value}
        minDate={minDate}
        maxDate={maxDate}
        onSelect={onChange}
        onClose={() => setIsCalendarOpen(false)}
      />
    </FieldLayout>
  );
}

const styles = StyleSheet.create({
  field: { justifyContent: "center" },
  value: { flex: 1 },
  clearable: { paddingRight: sizes.touchTarget },
  clearButton: { position: "absolute", right: 2 },
});
