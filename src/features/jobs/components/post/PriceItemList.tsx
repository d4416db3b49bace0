import type { ReactElement } from "react";

import type { JobEventRead } from "@/shared/api/schema.generated";
import { useFormatters } from "@/shared/i18n/useFormatters";
import { AppText, SplitRow } from "@/shared/ui";
import { formatPriceItemFactors, getPriceItemCents } from "@/shared/utils/priceItems";

import { InsetBox } from "../InsetBox";

interface PriceItemListProps {
  /** A job, or a job event's snapshot. */
  job: Pick<JobEventRead, "priceItems" | "isBillable">;
}

/** Renders nothing for a job that has no price items or is not billable. */
export function PriceItemList({ job }: PriceItemListProps): ReactElement | null {
  const formatters = useFormatters();
  if (!job.isBillable || !job.priceItems?.length) return null;

  return (
    <InsetBox>
      {job.priceItems.map((item, index) => {
        const labelParts = [item.description, formatPriceItemFactors(item, formatters)];
        const totalText = formatters.formatCents(getPriceItemCents(item));
        return (
          <SplitRow key={index} end={<AppText variant="bodySmall">{totalText}</AppText>}>
            <AppText variant="bodySmall">{labelParts.filter(Boolean).join(" · ")}</AppText>
          </SplitRow>
        );
      })}
    </InsetBox>
  );
}
