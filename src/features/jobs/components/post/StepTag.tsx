import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { Tone } from "@/shared/theme";
import { type IconName, Tag } from "@/shared/ui";

import type { JobStep } from "../../jobRules";

interface StepTagProps {
  step: JobStep;
  invoiceNumber?: string | null;
}

const STEP_APPEARANCES: Record<JobStep, { tone: Tone; icon?: IconName }> = {
  pending: { tone: "warning" },
  accepted: { tone: "primary" },
  rejected: { tone: "error" },
  requested: { tone: "warning", icon: "schedule" },
  approved: { tone: "primary", icon: "fact-check" },
  invoiced: { tone: "neutral", icon: "receipt-long" },
};

export function StepTag({ step, invoiceNumber }: StepTagProps): ReactElement {
  const { t } = useTranslation();
  return <Tag {...STEP_APPEARANCES[step]} label={t(`jobs.tags.${step}`, { invoiceNumber })} />;
}
