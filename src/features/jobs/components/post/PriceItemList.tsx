import type { ReactElement } from "react";

import type { JobEventRead } from "@/shared/api/schema.generated";
import { useFormatters } from "@/shared/i18n/useFormatters";
import { AppText, SplitRow } from "@/shared/ui";
import { formatPriceItemFactors, getPriceItemCents } from "@/shared/utils/priceItems";
import { joinCaptionParts } from "@/shared/utils/text";

import { InsetBox } from "../InsetBox";

interface PriceItemListProps {
  /** A job, or a job event's snapshot. */
  job: Pick<JobEventRead, "priceItems" | "isBillable">;
}

const NO_BREAK_SPACE = "\u00a0";

/** Renders nothing for a job that has no price items or is not billable. */
export function PriceItemList({ job }: PriceItemListProps): ReactElement | null {
  const formatters = useFormatters();
  if (!job.isBillable || !job.priceItems?.length) return null;

  return (
    <InsetBox>
      {job.priceItems.map((item, index) => {
        const factorsText = formatPriceItemFactors(item, formatters);
        const labelParts = [item.description, factorsText?.replaceAll(" ", NO_BREAK_SPACE)];
        const totalText = formatters.formatCents(getPriceItemCents(item));
        return (
          <SplitRow key={index} end={<AppText variant="bodySmall">{totalText}</AppText>}>
            <AppText variant="bodySmall">{joinCaptionParts(labelParts)}</AppText>
          </SplitRow>
        );
      })}
    </InsetBox>
  );
}
