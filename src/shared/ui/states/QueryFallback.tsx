import { NavigationRouteContext } from "@react-navigation/native";
import type { UseQueryResult } from "@tanstack/react-query";
import { type ReactElement, use } from "react";
import { useTranslation } from "react-i18next";

import { hasErrorCode } from "@/shared/api/ApiError";
import { getErrorMessage } from "@/shared/api/getErrorMessage";
import { findPortalPath } from "@/shared/navigation/portalLinks";
import { useRootNavigation } from "@/shared/navigation/routes";

import { EmptyState } from "./EmptyState";
import { ErrorState } from "./ErrorState";
import { PortalLinkFallback } from "./PortalLinkFallback";

interface QueryFallbackProps {
  query: Pick<UseQueryResult, "error" | "isPaused"> & { refetch: () => Promise<unknown> };
  skeleton: ReactElement;
  /** Names what was deleted, such as "This job was deleted". */
  notFoundTitle?: string;
}

/** Renders every state of a query that has no data: loading, offline, failed or gone. */
export function QueryFallback({
  query,
  skeleton,
  notFoundTitle,
}: QueryFallbackProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const portalPath = findPortalPath(use(NavigationRouteContext)?.path);
  const homeAction = {
    label: t("common.backToHome"),
    variant: "tonal",
    onPress: () => navigation.popTo("Tabs", { screen: "Home" }),
  } as const;

  if (hasErrorCode(query.error, "membership_removed")) {
    return (
      <EmptyState
        variant="page"
        icon="lock-outline"
        tone="warning"
        title={t("errors.codes.membership_removed")}
        message={t("errors.removedMessage")}
        action={homeAction}
      />
    );
  }
  if (hasErrorCode(query.error, "not_found") && portalPath) {
    return <PortalLinkFallback portalPath={portalPath} homeAction={homeAction} />;
  }
  if (hasErrorCode(query.error, "not_found")) {
    return (
      <EmptyState
        variant="page"
        icon="delete-outline"
        tone="neutral"
        title={notFoundTitle ?? t("errors.notFoundTitle")}
        message={t("errors.notFoundMessage")}
        action={homeAction}
      />
    );
  }
  if (query.error || query.isPaused) {
    const message = query.error ? getErrorMessage(query.error) : undefined;
    return <ErrorState message={message} onRetry={() => void query.refetch()} />;
  }
  return skeleton;
}
