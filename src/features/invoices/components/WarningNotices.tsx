import type { ReactNode } from "react";

import { InlineNotice } from "@/shared/ui";

interface WarningNoticesProps {
  warnings: readonly string[];
}

export function WarningNotices({ warnings }: WarningNoticesProps): ReactNode {
  return warnings.map((warning) => (
    <InlineNotice key={warning} tone="warning" icon="warning-amber" message={warning} />
  ));
}
