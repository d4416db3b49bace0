import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AppButton, ConnectionHint, FooterBar } from "@/shared/ui";
import { sumJobs } from "@/shared/utils/amounts";

import type { ProjectSelection } from "../../bulkSelection";
import { getCombinedVatDisplay } from "../../requestRules";
import { SumRow } from "../SumRow";

interface BulkRequestFooterProps {
  checkedSelections: readonly ProjectSelection[];
  onSend: () => void;
}

export function BulkRequestFooter({
  checkedSelections,
  onSend,
}: BulkRequestFooterProps): ReactElement {
  const { t } = useTranslation();
  const count = checkedSelections.length;
  const total = sumJobs(checkedSelections.flatMap(({ jobs }) => jobs));

  return (
    <FooterBar>
      <SumRow
        title={t("billing.bulk.selection", {
          count,
          jobs: t("common.jobCount", { count: total.jobCount }),
        })}
        total={total}
        vatDisplay={getCombinedVatDisplay(checkedSelections.map(({ project }) => project))}
      />
      <AppButton
        requiresConnection
        label={t("billing.bulk.send", { count })}
        disabled={count === 0}
        onPress={onSend}
      />
      <ConnectionHint />
    </FooterBar>
  );
}
