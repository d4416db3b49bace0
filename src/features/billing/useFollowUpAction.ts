import type { ComponentProps } from "react";
import { useTranslation } from "react-i18next";

import type { BillingRequestRead } from "@/shared/api/schema.generated";
import { useRootNavigation } from "@/shared/navigation/routes";
import type { AppButton } from "@/shared/ui";

import { useRemindRequestMutation } from "./api/billingMutations";
import { isUnanswerable } from "./requestRules";

/** The provider's way to an answer for a pending request: Remind, or Invite if nobody can answer. */
export function useFollowUpAction(request: BillingRequestRead): ComponentProps<typeof AppButton> {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const remindMutation = useRemindRequestMutation(request);

  if (isUnanswerable(request)) {
    return {
      label: t("billing.noApprover.invite"),
      onPress: () => navigation.navigate("Members", { projectId: request.projectId }),
    };
  }
  return {
    label: t("billing.remind.action"),
    requiresConnection: true,
    loading: remindMutation.isPending,
    onPress: remindMutation.mutate,
  };
}
