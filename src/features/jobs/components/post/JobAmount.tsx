import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { JobRead } from "@/shared/api/schema.generated";
import { AmountText, AppText } from "@/shared/ui";

interface JobAmountProps {
  job: JobRead;
}

export function JobAmount({ job }: JobAmountProps): ReactElement {
  const { t } = useTranslation();
  if (job.isBillable) return <AmountText amount={job.amount} />;

  return (
    <AppText variant="bodyStrong" color="onSurfaceVariant">
      {t("jobs.price.noCharge")}
    </AppText>
  );
}
