import type { portal as english } from "../en/portal";

export const portal: typeof english = {
  openInBrowser: "Apri nel browser",
  signedOutTitle: "Arrivi da un’email?",
  signedOutMessage: "Apri la pagina senza accedere, oppure accedi qui sotto per vederla nell’app.",
  notFoundTitle: "Non è in questo account",
  notFoundMessage:
    "È stato eliminato, oppure il link non era per {{email}}. Se è arrivato a un altro indirizzo, aprilo nel browser.",
  noBrowser: "Non riusciamo ad aprire un browser su questo telefono.",
};
