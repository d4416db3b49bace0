import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { WarningNotices } from "@/features/invoices/components/WarningNotices";
import { hasErrorCode, isTransientError } from "@/shared/api/ApiError";
import { getErrorMessage } from "@/shared/api/getErrorMessage";
import { CardList, ConfirmDialog, ListRow, showToast } from "@/shared/ui";
import { sumJobs } from "@/shared/utils/amounts";

import { BatchProgress } from "./BatchProgress";
import { type BatchFailure, type BatchItem, useBulkRequest } from "../../api/useBulkRequest";
import { listRequestWarnings } from "../../checklistWarnings";
import { getCombinedVatDisplay } from "../../requestRules";
import { SumPanel } from "../SumPanel";

interface BulkRequestDialogProps {
  visible: boolean;
  /** The dialog keeps the failures of these items, so new items need a new `key`. */
  items: readonly BatchItem[];
  onClose: () => void;
}

function isRetryable({ error }: BatchFailure): boolean {
  return isTransientError(error) || hasErrorCode(error, "rate_limited");
}

/** Confirms the requests, shows their progress, and then names the projects that failed. */
export function BulkRequestDialog({
  visible,
  items,
  onClose,
}: BulkRequestDialogProps): ReactElement {
  const { t } = useTranslation();
  const { sendItems, progress } = useBulkRequest();
  const [failures, setFailures] = useState<BatchFailure[]>([]);
  const retryableItems = failures.filter(isRetryable).map(({ item }) => item);
  const jobs = items.flatMap((item) => item.jobs);

  async function sendRequests(unsentItems: readonly BatchItem[]): Promise<void> {
    const refusals = failures.filter((failure) => !isRetryable(failure));
    const remainingFailures = [...refusals, ...(await sendItems(unsentItems))];
    if (remainingFailures.length > 0) {
      setFailures(remainingFailures);
      return;
    }
    onClose();
    showToast({ message: t("billing.bulk.done", { count: items.length }) });
  }

  const dialogProps = { visible, loading: progress !== null, onCancel: onClose };

  if (failures.length === 0) {
    return (
      <ConfirmDialog
        {...dialogProps}
        requiresConnection
        icon="fact-check"
        title={t("billing.bulk.confirmTitle", { count: items.length })}
        message={t("billing.bulk.confirmMessage", { count: items.length })}
        confirmLabel={t("billing.bulk.confirm")}
        onConfirm={() => void sendRequests(items)}
      >
        <SumPanel total={sumJobs(jobs)} vatDisplay={getCombinedVatDisplay(items)} />
        <WarningNotices warnings={listRequestWarnings(t, jobs)} />
        {progress && <BatchProgress {...progress} />}
      </ConfirmDialog>
    );
  }

  const canRetry = retryableItems.length > 0;
  return (
    <ConfirmDialog
      {...dialogProps}
      requiresConnection={canRetry}
      icon="sync-problem"
      iconTone="warning"
      title={t("billing.bulk.failedTitle", { count: failures.length })}
      message={t("billing.bulk.failedMessage", { count: items.length - failures.length })}
      confirmLabel={t(canRetry ? "common.retry" : "invoices.outdatedJobs.action")}
      cancelLabel={t("ui.close")}
      onConfirm={canRetry ? () => void sendRequests(retryableItems) : onClose}
    >
      {progress && <BatchProgress {...progress} />}
      <CardList>
        {failures.map(({ item, error }) => (
          <ListRow
            key={item.id}
            title={item.projectName}
            titleLineCount={2}
            subtitle={getErrorMessage(error)}
          />
        ))}
      </CardList>
    </ConfirmDialog>
  );
}
