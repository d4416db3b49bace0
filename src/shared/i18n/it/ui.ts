import type { ui as english } from "../en/ui";

export const ui: typeof english = {
  back: "Indietro",
  close: "Chiudi",
  dismiss: "Nascondi",
  cancel: "Annulla",
  retry: "Riprova",
  loading: "Caricamento",
  clearSearch: "Cancella la ricerca",
  characterCount: "{{length}} / {{maxLength}}",
  chooseDate: "Scegli una data",
  connectionRequired: "Per farlo ti serve una connessione.",
  offline: "Offline",
  offlineLastUpdated: "Offline · aggiornato: {{time}}",
  errorTitle: "Caricamento non riuscito",
  errorMessage: "Non hai perso nulla. Riprova tra un momento.",
  noConnectionTitle: "Nessuna connessione",
  noConnectionMessage: "Questi dati non sono ancora sul telefono. Li vedrai appena torni online.",
};
