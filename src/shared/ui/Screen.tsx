import { useState, type ReactElement, type ReactNode, type Ref } from "react";
import { StyleSheet, View } from "react-native";
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useIsOnline } from "@/shared/api/useIsOnline";
import { colors, sizes, spacing } from "@/shared/theme";

import { useIsModalOpen } from "./modalStore";
import { OfflineBanner } from "./OfflineBanner";
import { PageSection } from "./PageSection";
import { PullToRefresh } from "./PullToRefresh";
import { useBottomPadding } from "./useBottomPadding";
import { useListContentStyle } from "./useListContentStyle";

interface ScreenProps {
  /** A `HeaderCard`. */
  header?: ReactNode;
  /**
   * "scroll" applies the page margins and gaps, and keeps the focused field above the keyboard.
   * "plain" has no padding and shrinks with the keyboard; it holds a list that scrolls by itself.
   */
  body?: "scroll" | "plain";
  /** A `FooterBar`. It stays above the keyboard. */
  footer?: ReactNode;
  /** A query's `dataUpdatedAt`, shown in the offline banner. */
  lastUpdatedAt?: number;
  /** Enables pull to refresh on the "scroll" body. */
  onRefresh?: () => Promise<unknown>;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
  children: ReactNode;
}

/** The height kept visible below the caret for the field's padding and its error message. */
const FIELD_MESSAGE_HEIGHT = 56;

export function Screen({
  header,
  body = "scroll",
  footer,
  lastUpdatedAt,
  onRefresh,
  scrollRef,
  children,
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const contentStyle = useListContentStyle();
  const isModalOpen = useIsModalOpen();
  const isOnline = useIsOnline();
  const hasTopSection = header !== undefined || !isOnline;
  const [footerHeight, setFooterHeight] = useState(0);
  // The keyboard covers the system navigation area, so it may cover the footer's padding for it.
  const footerOverlap = useBottomPadding() - spacing.gap;

  return (
    <KeyboardAvoidingView
      aria-hidden={isModalOpen}
      behavior="padding"
      enabled={body === "plain"}
      keyboardVerticalOffset={-footerOverlap}
      style={[styles.screen, { paddingTop: Math.max(insets.top, spacing.small) }]}
    >
      {hasTopSection && (
        <PageSection>
          {header}
          <OfflineBanner lastUpdatedAt={lastUpdatedAt} />
        </PageSection>
      )}
      {body === "plain" ? (
        <View style={styles.plainBody}>{children}</View>
      ) : (
        <KeyboardAwareScrollView
          ref={scrollRef}
          bottomOffset={
            FIELD_MESSAGE_HEIGHT + (footer ? footerHeight - footerOverlap : sizes.button)
          }
          keyboardShouldPersistTaps="handled"
          refreshControl={onRefresh && <PullToRefresh onRefresh={onRefresh} />}
          contentContainerStyle={[styles.scrollContent, contentStyle]}
        >
          {children}
        </KeyboardAwareScrollView>
      )}
      {footer ? (
        <KeyboardStickyView
          enabled={body === "scroll"}
          offset={{ opened: footerOverlap }}
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
        >
          {footer}
        </KeyboardStickyView>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  plainBody: { flex: 1, overflow: "hidden" },
  scrollContent: { flexGrow: 1, gap: spacing.gap },
});
