import { type FormikProps, useFormik } from "formik";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { toFormikValidate } from "zod-formik-adapter";

import { MAX_LENGTHS } from "@/shared/api/limits.generated";
import { buildRequiredTextSchema } from "@/shared/utils/validation";

import { useUpdateUserMutation } from "./api/currentUser";

export interface DisplayNameForm {
  formik: FormikProps<{ displayName: string }>;
  isSaving: boolean;
}

export function useDisplayNameForm(initialName: string, onSaved?: () => void): DisplayNameForm {
  const { t } = useTranslation();
  const updateUserMutation = useUpdateUserMutation();
  const schema = z.object({
    displayName: buildRequiredTextSchema(
      t,
      MAX_LENGTHS.UserUpdate.displayName,
      t("auth.displayNameRequired"),
    ),
  });

  const formik = useFormik({
    initialValues: { displayName: initialName },
    enableReinitialize: true,
    validate: toFormikValidate(schema),
    onSubmit: (values) => updateUserMutation.mutate(schema.parse(values), { onSuccess: onSaved }),
  });

  return { formik, isSaving: updateUserMutation.isPending };
}
