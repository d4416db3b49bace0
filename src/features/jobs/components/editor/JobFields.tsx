import { useFormikContext } from "formik";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { MediaField } from "@/features/attachments/components/MediaField";
import { MAX_LENGTHS } from "@/shared/api/limits.generated";
import type { JobRead } from "@/shared/api/schema.generated";
import {
  CardList,
  ContentCard,
  DateField,
  FieldLayout,
  FieldRow,
  FormikField,
  SegmentedControl,
  SwitchRow,
} from "@/shared/ui";
import { toCalendarDate } from "@/shared/utils/dates";

import { PriceFields } from "./PriceFields";
import type { JobFormValues } from "../../jobForm";
import type { JobInputRefs } from "../../useJobForm";
import { useStartOfToday } from "../../useStartOfToday";

interface JobFieldsProps {
  inputRefs: JobInputRefs;
  vatRate: string | null;
  /** The job being edited. */
  job?: JobRead;
}

const PRIORITIES = ["normal", "high"] as const;

/** The fields of the enclosing job `Form`. */
export function JobFields({ inputRefs, vatRate, job }: JobFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { values, setFieldValue } = useFormikContext<JobFormValues>();
  const today = toCalendarDate(new Date(useStartOfToday()));
  const { titleRef, descriptionRef, amountRef } = inputRefs;

  return (
    <>
      <ContentCard>
        <FormikField
          ref={titleRef}
          name="title"
          label={t("jobs.editor.title")}
          placeholder={t("jobs.editor.titlePlaceholder")}
          maxLength={MAX_LENGTHS.JobCreate.title}
          autoFocus={values.title === ""}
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
          <DateField
            label={t("jobs.editor.plannedDate")}
            placeholder={t("jobs.editor.optional")}
            value={values.plannedDate}
            minDate={today}
            onChange={(plannedDate) => void setFieldValue("plannedDate", plannedDate)}
            onClear={() => void setFieldValue("plannedDate", null)}
          />
        </FieldRow>
      </ContentCard>
      <PriceFields amountRef={amountRef} vatRate={vatRate} />
      <ContentCard>
        <MediaField
          job={job}
          value={values.files}
          onChange={(files) => void setFieldValue("files", files)}
        />
      </ContentCard>
      <CardList>
        {!job && (
          <SwitchRow
            title={t("jobs.editor.alreadyDone")}
            subtitle={t("jobs.editor.alreadyDoneHint")}
            checked={values.isAlreadyDone}
            onChange={(isChecked) => void setFieldValue("isAlreadyDone", isChecked)}
          />
        )}
        <SwitchRow
          title={t("jobs.price.noCharge")}
          subtitle={t("jobs.editor.noChargeHint")}
          checked={!values.isBillable}
          onChange={(isChecked) => void setFieldValue("isBillable", !isChecked)}
        />
      </CardList>
    </>
  );
}
