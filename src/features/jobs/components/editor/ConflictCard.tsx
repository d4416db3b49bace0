import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { JobRead } from "@/shared/api/schema.generated";
import { AppText, ContentCard } from "@/shared/ui";

import { JobSummary } from "../JobSummary";
import { JobTags } from "../post/JobTags";
import { PriceItemList } from "../post/PriceItemList";

interface ConflictCardProps {
  latestJob: JobRead;
}

export function ConflictCard({ latestJob }: ConflictCardProps): ReactElement {
  const { t } = useTranslation();

  return (
    <ContentCard emphasized title={t("errors.codes.version_conflict")}>
      <AppText role="alert" variant="bodySmall">
        {t("jobs.editor.conflictMessage")}
      </AppText>
      <JobSummary job={latestJob}>
        {latestJob.description !== "" && (
          <AppText selectable variant="bodySmall">
            {latestJob.description}
          </AppText>
        )}
      </JobSummary>
      <PriceItemList job={latestJob} />
      <JobTags job={latestJob} />
    </ContentCard>
  );
}
