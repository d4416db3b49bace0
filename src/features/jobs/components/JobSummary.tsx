import type { ReactElement, ReactNode } from "react";

import type { JobRead } from "@/shared/api/schema.generated";
import { useLanguage } from "@/shared/i18n/useLanguage";
import { AppText } from "@/shared/ui";

import { InsetBox } from "./InsetBox";
import { formatPriceWithVat } from "../jobPrice";

interface JobSummaryProps {
  job: JobRead;
  /** Shown between the title and the price. */
  children?: ReactNode;
}

export function JobSummary({ job, children }: JobSummaryProps): ReactElement {
  const language = useLanguage();

  return (
    <InsetBox gap={2}>
      <AppText variant="bodyStrong">{job.title}</AppText>
      {children}
      <AppText variant="label" tone="primary">
        {formatPriceWithVat(job, language)}
      </AppText>
    </InsetBox>
  );
}
