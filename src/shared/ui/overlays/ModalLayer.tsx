import { useIsFocused } from "@react-navigation/native";
import { useEffect, useLayoutEffect, useState, type ReactElement, type ReactNode } from "react";
import { Keyboard } from "react-native";
import { Portal } from "react-native-paper";

import { sizes, TRANSITION_DURATION_MS } from "@/shared/theme";
import { dismissToast, expireToastAction } from "@/shared/toast/toastStore";

import { registerOpenModal } from "./modalStore";
import { ModalTransition, type ModalTransitionProps } from "./ModalTransition";

interface ModalLayerProps extends Omit<ModalTransitionProps, "isOpen"> {
  visible: boolean;
  /** Where a toast appears below the top of the safe area. By default it clears a header. */
  toastOffset?: number;
}

/** Returns `children` while open, their last value during the closing transition, and then null. */
function useRetainedChildren(children: ReactNode, isOpen: boolean): ReactNode {
  const [retainedChildren, setRetainedChildren] = useState<ReactNode>(null);
  const isClosing = !isOpen && retainedChildren !== null;

  if (isOpen && retainedChildren !== children) {
    setRetainedChildren(children);
  }

  useEffect(() => {
    if (!isClosing) {
      return undefined;
    }
    const timer = setTimeout(() => setRetainedChildren(null), TRANSITION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isClosing]);

  return retainedChildren;
}

/** The base of sheets and dialogs. The portal mounts on opening, so the newest layer is on top. */
export function ModalLayer({
  visible,
  toastOffset = sizes.headerArea,
  onDismiss,
  children,
  ...transitionProps
}: ModalLayerProps): ReactElement | null {
  const isScreenFocused = useIsFocused();
  const isOpen = visible && isScreenFocused;
  const content = useRetainedChildren(children, isOpen);

  useLayoutEffect(() => {
    if (!isOpen) {
      return undefined;
    }
    Keyboard.dismiss();
    // An earlier toast would move to the top of the screen and seem to concern this layer.
    dismissToast();
    const unregisterModal = registerOpenModal({ toastOffset });
    return () => {
      Keyboard.dismiss();
      unregisterModal();
    };
  }, [isOpen, toastOffset]);

  function handleDismiss(): void {
    expireToastAction();
    onDismiss();
  }

  if (content === null) {
    return null;
  }
  return (
    <Portal>
      <ModalTransition {...transitionProps} isOpen={isOpen} onDismiss={handleDismiss}>
        {content}
      </ModalTransition>
    </Portal>
  );
}
