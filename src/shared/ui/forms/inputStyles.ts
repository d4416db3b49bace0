import { StyleSheet } from "react-native";

import { colors, radii, sizes } from "@/shared/theme";

/** The box that text inputs and the date field share. */
export const inputStyles = StyleSheet.create({
  box: {
    minHeight: sizes.input,
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radii.input,
    backgroundColor: colors.inputFill,
  },
});
