import type { ReactElement, ReactNode, Ref } from "react";
import { StyleSheet, View } from "react-native";
import {
  KeyboardAvoidingView,
  type KeyboardAwareScrollViewRef,
} from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useIsOnline } from "@/shared/api/useIsOnline";
import { colors, spacing } from "@/shared/theme";

import { PageSection } from "./PageSection";
import { ScrollBody } from "./ScrollBody";
import { useBottomPadding } from "./useBottomPadding";
import { useIsModalOpen } from "../overlays/modalStore";
import { OfflineBanner } from "../states/OfflineBanner";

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
  /** Replaces the offline banner. */
  banner?: ReactNode;
  /** Enables pull to refresh on the "scroll" body. */
  onRefresh?: () => Promise<unknown>;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
  children: ReactNode;
}

export function Screen({
  header,
  body = "scroll",
  footer,
  lastUpdatedAt,
  banner = <OfflineBanner lastUpdatedAt={lastUpdatedAt} />,
  onRefresh,
  scrollRef,
  children,
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isModalOpen = useIsModalOpen();
  const isOnline = useIsOnline();
  const hasTopSection = header !== undefined || !isOnline;
  // The keyboard covers the system navigation area, so it may cover the footer's padding for it.
  const footerOverlap = useBottomPadding() - spacing.gap;

  return (
    <View
      aria-hidden={isModalOpen}
      // A change of aria-hidden on a flattened view would detach and reattach its native children.
      collapsable={false}
      style={[styles.screen, { paddingTop: Math.max(insets.top, spacing.small) }]}
    >
      {hasTopSection && (
        <PageSection>
          {header}
          {banner}
        </PageSection>
      )}
      {body === "plain" ? (
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-footerOverlap}
          style={styles.keyboardArea}
        >
          <View style={styles.plainBody}>{children}</View>
          {footer}
        </KeyboardAvoidingView>
      ) : (
        <ScrollBody
          footer={footer}
          footerOverlap={footerOverlap}
          onRefresh={onRefresh}
          scrollRef={scrollRef}
        >
          {children}
        </ScrollBody>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  keyboardArea: { flex: 1 },
  plainBody: { flex: 1, overflow: "hidden" },
});
