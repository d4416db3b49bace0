import type { ReactElement, ReactNode } from "react";

import { useDebouncedValue } from "@/shared/utils/useDebouncedValue";

import { ControlLock } from "../base/ControlLock";

interface DoubleTapGuardProps {
  /** Changes whenever a button in `children` is replaced by another. */
  stateKey: string | number | boolean | null;
  children: ReactNode;
}

const LOCK_DURATION_MS = 500;

/** Keeps the second tap of a double tap from pressing the button that the first tap revealed. */
export function DoubleTapGuard({ stateKey, children }: DoubleTapGuardProps): ReactElement {
  const settledKey = useDebouncedValue(stateKey, LOCK_DURATION_MS);

  return <ControlLock locked={stateKey !== settledKey}>{children}</ControlLock>;
}
