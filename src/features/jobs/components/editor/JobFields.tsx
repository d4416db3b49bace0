import { type FormikProps, FormikProvider } from "formik";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { MediaField } from "@/features/attachments/components/MediaField";
import { MAX_LENGTHS } from "@/shared/api/limits.generated";
import type { JobRead } from "@/shared/api/schema.generated";
import { ContentCard, FieldLayout, FieldRow, FormikField, SegmentedControl } from "@/shared/ui";

import type { JobFormValues } from "../../jobForm";
import type { JobInputRefs } from "../../useJobForm";

interface JobFieldsProps {
  formik: FormikProps<JobFormValues>;
  inputRefs: JobInputRefs;
  /** The job being edited. */
  job?: JobRead;
}

const PRIORITIES = ["normal", "high"] as const;

export function JobFields({ formik, inputRefs, job }: JobFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { titleRef, descriptionRef, amountRef } = inputRefs;
  const { values, setFieldValue } = formik;

  return (
    <FormikProvider value={formik}>
      <ContentCard>
        <FormikField
          ref={titleRef}
          name="title"
          label={t("jobs.editor.title")}
          placeholder={t("jobs.editor.titlePlaceholder")}
          maxLength={MAX_LENGTHS.JobCreate.title}
          autoFocus={formik.initialValues.title === ""}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => descriptionRef.current?.focus()}
        />
        <FormikField
          ref={descriptionRef}
          multiline
          name="description"
          label={t("jobs.editor.description")}
          placeholder={t("jobs.editor.descriptionPlaceholder")}
          maxLength={MAX_LENGTHS.JobCreate.description}
        />
        <FieldRow>
          <FieldLayout label={t("jobs.editor.priority")}>
            <SegmentedControl
              label={t("jobs.editor.priority")}
              options={PRIORITIES.map((value) => ({ value, label: t(`jobs.priority.${value}`) }))}
              value={values.priority}
              onChange={(priority) => void setFieldValue("priority", priority)}
            />
          </FieldLayout>
          <FormikField
            ref={amountRef}
            name="amountText"
            label={t("jobs.editor.amount")}
            placeholder={t("jobs.editor.amountPlaceholder")}
            prefix="€"
            inputMode="decimal"
          />
        </FieldRow>
        <MediaField
          job={job}
          value={values.files}
          onChange={(files) => void setFieldValue("files", files)}
        />
      </ContentCard>
    </FormikProvider>
  );
}
