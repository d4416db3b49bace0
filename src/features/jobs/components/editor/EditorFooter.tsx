import type { ReactElement } from "react";

import { useIsOnline } from "@/shared/api/useIsOnline";
import { AppButton, AppText, ConnectionHint, FooterBar } from "@/shared/ui";

interface EditorFooterProps {
  /** What saving will mean for the customers. */
  hint: string | null;
  label: string;
  loading: boolean;
  disabled: boolean;
  onPress: () => void;
}

export function EditorFooter({ hint, ...buttonProps }: EditorFooterProps): ReactElement {
  const isOnline = useIsOnline();

  return (
    <FooterBar>
      {isOnline && hint !== null && (
        <AppText variant="caption" align="center">
          {hint}
        </AppText>
      )}
      <ConnectionHint />
      <AppButton requiresConnection {...buttonProps} />
    </FooterBar>
  );
}
