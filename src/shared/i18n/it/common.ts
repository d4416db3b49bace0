import type * as english from "../en/common";

export const common: typeof english.common = {
  appName: "Benestare",
  cancel: "Annulla",
  save: "Salva",
  edit: "Modifica",
  delete: "Elimina",
  retry: "Riprova",
  you: "Tu",
  deletedUser: "Utente eliminato",
  noAmount: "Senza importo",
  beforeVat: "IVA esclusa",
  openSettings: "Apri Impostazioni",
  privacyPolicy: "Informativa privacy",
  support: "Assistenza",
  backToHome: "Torna alla Home",
  jobCount_one: "{{count}} lavoro",
  jobCount_other: "{{count}} lavori",
};

export const tabs: typeof english.tabs = {
  home: "Home",
  invoicing: "Fatturazione",
  activity: "Attività",
  settings: "Impostazioni",
};

export const validation: typeof english.validation = {
  tooLong: "Usa al massimo {{maxLength}} caratteri.",
  invalidEmail: "Scrivi un indirizzo email come nome@esempio.it.",
};

export const dates: typeof english.dates = {
  justNow: "Adesso",
  minutesAgo: "{{count}} min fa",
  hoursAgo_one: "{{count}} ora fa",
  hoursAgo_other: "{{count}} ore fa",
  yesterdayTitle: "Ieri",
  today: "oggi",
  yesterday: "ieri",
  dayPhrase: "il {{day}}",
  elidedDayPhrase: "l’{{day}}",
};
