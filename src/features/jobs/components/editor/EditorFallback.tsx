import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { CardSkeleton, HeaderCard, QueryFallback, Screen } from "@/shared/ui";

interface EditorFallbackProps {
  title: string;
  jobQuery: UseQueryResult;
  children?: ReactNode;
}

/** The editor while the job that it starts from is loading, unavailable or deleted. */
export function EditorFallback({ title, jobQuery, children }: EditorFallbackProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Screen header={<HeaderCard leading="close" title={title} />}>
      {children}
      <QueryFallback
        query={jobQuery}
        skeleton={<CardSkeleton cardCount={1} />}
        notFoundTitle={t("jobs.detail.deletedTitle")}
      />
    </Screen>
  );
}
