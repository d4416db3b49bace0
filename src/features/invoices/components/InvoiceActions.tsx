import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import type { InvoiceRead } from "@/shared/api/schema.generated";
import { AppButton, ButtonRow, ConfirmDialog, ConnectionHint, FooterBar } from "@/shared/ui";

import { CorrectInvoiceSheet } from "./form/CorrectInvoiceSheet";
import { useUnlinkInvoiceMutation } from "../api/invoiceMutations";

interface InvoiceActionsProps {
  invoice: InvoiceRead;
  onUnlinked: () => void;
}

/** The provider's footer on an invoice. */
export function InvoiceActions({ invoice, onUnlinked }: InvoiceActionsProps): ReactElement {
  const { t } = useTranslation();
  const unlinkMutation = useUnlinkInvoiceMutation();
  const [openModal, setOpenModal] = useState<"correct" | "unlink" | null>(null);

  function unlinkInvoice(): void {
    unlinkMutation.mutate(invoice, { onSuccess: () => onUnlinked() });
  }

  return (
    <FooterBar>
      <ButtonRow>
        <AppButton
          requiresConnection
          variant="danger"
          icon="link-off"
          label={t("invoices.unlink.action")}
          onPress={() => setOpenModal("unlink")}
        />
        <AppButton
          requiresConnection
          variant="tonal"
          icon="edit"
          label={t("invoices.correct.action")}
          onPress={() => setOpenModal("correct")}
        />
      </ButtonRow>
      <ConnectionHint />
      <CorrectInvoiceSheet
        visible={openModal === "correct"}
        invoice={invoice}
        onClose={() => setOpenModal(null)}
      />
      <ConfirmDialog
        visible={openModal === "unlink"}
        destructive
        requiresConnection
        icon="link-off"
        title={t("invoices.unlink.title", { number: invoice.externalNumber })}
        message={t("invoices.unlink.message", { count: invoice.jobs.length })}
        confirmLabel={t("invoices.unlink.confirm")}
        loading={unlinkMutation.isPending}
        onConfirm={unlinkInvoice}
        onCancel={() => setOpenModal(null)}
      />
    </FooterBar>
  );
}
