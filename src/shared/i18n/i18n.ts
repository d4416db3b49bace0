import { createInstance } from "i18next";

import { en } from "./en";
import { it } from "./it";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

void i18n.init({
  resources: { en: { translation: en }, it: { translation: it } },
  lng: "en",
  initAsync: false,
  interpolation: { escapeValue: false },
});
