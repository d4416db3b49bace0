import { type FormikProps, FormikProvider } from "formik";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { MediaField } from "@/features/attachments/components/MediaField";
import type { JobRead } from "@/shared/api/schema.generated";
import { spacing } from "@/shared/theme";
import { ContentCard, FieldLayout, FormikField, SegmentedControl } from "@/shared/ui";

import { type JobFormValues, MAX_DESCRIPTION_LENGTH, MAX_TITLE_LENGTH } from "../../jobForm";
import type { JobInputRefs } from "../../useJobForm";

interface JobFieldsProps {
  formik: FormikProps<JobFormValues>;
  inputRefs: JobInputRefs;
  /** The job being edited. */
  job?: JobRead;
}

const PRIORITIES = ["normal", "high"] as const;
const MIN_COLUMN_WIDTH = 150;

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
          maxLength={MAX_TITLE_LENGTH}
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
          maxLength={MAX_DESCRIPTION_LENGTH}
        />
        <View style={styles.columns}>
          <FieldLayout label={t("jobs.editor.priority")} style={styles.column}>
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
            style={styles.column}
          />
        </View>
        <MediaField
          job={job}
          value={values.files}
          onChange={(files) => void setFieldValue("files", files)}
        />
      </ContentCard>
    </FormikProvider>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: "row", flexWrap: "wrap", gap: spacing.gap },
  column: { flexGrow: 1, flexBasis: MIN_COLUMN_WIDTH },
});
