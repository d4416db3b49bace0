import { type FormikContextType, useFormik } from "formik";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { toFormikValidate } from "zod-formik-adapter";

import { MAX_LENGTHS } from "@/shared/api/limits.generated";
import { createUserStore } from "@/shared/session/userStores";
import { buildOptionalTextSchema } from "@/shared/utils/validation";

export interface AnswerValues {
  uncheckedJobIds: string[];
  reason: string;
}

const INITIAL_VALUES: AnswerValues = { uncheckedJobIds: [], reason: "" };

const draftsByRequestId = createUserStore<Record<string, AnswerValues>>({});

/** The customer's answer. Its values outlive the screen, so leaving to check a job loses nothing. */
export function useAnswerForm(
  requestId: string,
  onSubmit: () => void,
): FormikContextType<AnswerValues> {
  const { t } = useTranslation();
  const schema = z.object({
    reason: buildOptionalTextSchema(t, MAX_LENGTHS.BillingRequestRejection.reason),
  });
  const formik = useFormik<AnswerValues>({
    initialValues: draftsByRequestId.getState()[requestId] ?? INITIAL_VALUES,
    validate: toFormikValidate(schema),
    onSubmit,
  });

  useEffect(() => {
    draftsByRequestId.setState({ [requestId]: formik.values });
  }, [requestId, formik.values]);

  return formik;
}
