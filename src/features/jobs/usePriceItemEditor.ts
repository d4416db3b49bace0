import { useFormikContext } from "formik";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import type { PriceItem } from "@/shared/api/schema.generated";
import { useLanguage } from "@/shared/i18n/useLanguage";
import { isDiscount, SINGLE_QUANTITY } from "@/shared/utils/priceItems";

import { parseAmount } from "./amountInput";
import type { PriceItemSheetProps } from "./components/editor/PriceItemSheet";
import { isDeepEqual } from "./jobContent";
import type { JobFormValues } from "./jobForm";
import {
  type PriceItemFormValues,
  type PriceItemKind,
  toPriceItemFormValues,
} from "./priceItemForm";

interface PriceItemEdit {
  kind: PriceItemKind;
  initialValues: PriceItemFormValues;
  isNewItem: boolean;
  itemsBefore: PriceItem[];
  itemsAfter: PriceItem[];
}

interface PriceItemEditor {
  sheetProps: PriceItemSheetProps;
  addCharge: () => void;
  addDiscount: () => void;
  editItem: (item: PriceItem, index: number) => void;
}

const NEW_ITEM_EDIT: PriceItemEdit = {
  kind: "charge",
  initialValues: { description: "", quantity: "1", unitPrice: "" },
  isNewItem: true,
  itemsBefore: [],
  itemsAfter: [],
};

/** Edits the `priceItems` of the enclosing job form, one at a time, in a `PriceItemSheet`. */
export function usePriceItemEditor(): PriceItemEditor {
  const { t } = useTranslation();
  const language = useLanguage();
  const { values, setValues, setFieldTouched } = useFormikContext<JobFormValues>();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [edit, setEdit] = useState(NEW_ITEM_EDIT);
  const [unsavedValuesByKind, setUnsavedValuesByKind] = useState<
    Partial<Record<PriceItemKind, PriceItemFormValues>>
  >({});
  const { priceItems, amountText } = values;

  function startEdit(newEdit: Partial<PriceItemEdit>): void {
    setEdit({ ...NEW_ITEM_EDIT, ...newEdit });
    setIsSheetOpen(true);
  }

  // An amount that was already entered becomes the first item's unit price.
  function addCharge(): void {
    const initialValues = unsavedValuesByKind.charge ?? {
      ...NEW_ITEM_EDIT.initialValues,
      unitPrice: amountText,
    };
    startEdit({ initialValues, itemsBefore: priceItems });
  }

  // An amount that was already entered becomes the item from which the discount is subtracted.
  function addDiscount(): void {
    const result = parseAmount(amountText, language);
    if (!result.isValid) {
      void setFieldTouched("amountText");
      return;
    }
    const description = t("jobs.priceItems.basePrice");
    const itemsBefore =
      result.amount === null
        ? priceItems
        : [{ description, quantity: SINGLE_QUANTITY, unitPrice: result.amount }];
    const initialValues = unsavedValuesByKind.discount ?? {
      ...NEW_ITEM_EDIT.initialValues,
      description: t("jobs.priceItems.discount.action"),
    };
    startEdit({ kind: "discount", initialValues, itemsBefore });
  }

  function editItem(item: PriceItem, index: number): void {
    const kind = isDiscount(item) ? "discount" : "charge";
    startEdit({
      kind,
      initialValues: toPriceItemFormValues(item, language, kind),
      isNewItem: false,
      itemsBefore: priceItems.slice(0, index),
      itemsAfter: priceItems.slice(index + 1),
    });
  }

  function finishEdit(replacementItems: PriceItem[]): void {
    const newItems = [...edit.itemsBefore, ...replacementItems, ...edit.itemsAfter];
    void setValues({ ...values, priceItems: newItems, amountText: "" });
    if (edit.isNewItem) setUnsavedValues(undefined);
    setIsSheetOpen(false);
  }

  // A tap outside the sheet is also how the keypad is dismissed, so a new item keeps its input.
  function closeSheet(sheetValues: PriceItemFormValues): void {
    if (edit.isNewItem && !isDeepEqual(sheetValues, edit.initialValues))
      setUnsavedValues(sheetValues);
    setIsSheetOpen(false);
  }

  function setUnsavedValues(unsavedValues: PriceItemFormValues | undefined): void {
    setUnsavedValuesByKind({ ...unsavedValuesByKind, [edit.kind]: unsavedValues });
  }

  return {
    addCharge,
    addDiscount,
    editItem,
    sheetProps: {
      visible: isSheetOpen,
      kind: edit.kind,
      initialValues: edit.initialValues,
      onSave: (item) => finishEdit([item]),
      onRemove: edit.isNewItem ? undefined : () => finishEdit([]),
      onClose: closeSheet,
    },
  };
}
