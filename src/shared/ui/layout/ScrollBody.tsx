import { useState, type ReactElement, type ReactNode, type Ref } from "react";
import { StyleSheet } from "react-native";
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from "react-native-keyboard-controller";

import { sizes, spacing } from "@/shared/theme";

import { PullToRefresh } from "./PullToRefresh";
import { useListContentStyle } from "./useListContentStyle";

interface ScrollBodyProps {
  footer: ReactNode;
  /** The height at the bottom of `footer` that the keyboard may cover. */
  footerOverlap: number;
  onRefresh?: () => Promise<unknown>;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
  children: ReactNode;
}

/** The height kept visible below the caret for the field's padding and its error message. */
const FIELD_MESSAGE_HEIGHT = 56;

/** The "scroll" body of a `Screen`. */
export function ScrollBody({
  footer,
  footerOverlap,
  onRefresh,
  scrollRef,
  children,
}: ScrollBodyProps): ReactElement {
  const contentStyle = useListContentStyle();
  const [footerHeight, setFooterHeight] = useState(0);
  // A form without a footer has its submit button below the field.
  const submitAreaHeight = footer ? footerHeight - footerOverlap : sizes.button;

  return (
    <>
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={FIELD_MESSAGE_HEIGHT + submitAreaHeight}
        keyboardShouldPersistTaps="handled"
        refreshControl={onRefresh && <PullToRefresh onRefresh={onRefresh} />}
        contentContainerStyle={[styles.content, contentStyle]}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView
          offset={{ opened: footerOverlap }}
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
        >
          {footer}
        </KeyboardStickyView>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.gap },
});
