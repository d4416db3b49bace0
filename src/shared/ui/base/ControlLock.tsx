import { createContext, type ReactElement, type ReactNode, use } from "react";

interface ControlLockProps {
  locked: boolean;
  children: ReactNode;
}

const ControlLockContext = createContext(false);

export function useIsControlLocked(): boolean {
  return use(ControlLockContext);
}

/** While `locked`, disables every control and input in `children` without changing its look. */
export function ControlLock({ locked, children }: ControlLockProps): ReactElement {
  const isLockedByAncestor = useIsControlLocked();

  return <ControlLockContext value={locked || isLockedByAncestor}>{children}</ControlLockContext>;
}
