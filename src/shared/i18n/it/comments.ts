import type { comments as english } from "../en/comments";

export const comments: typeof english = {
  like_one: "Metti mi piace, piace a {{count}} persona",
  like_other: "Metti mi piace, piace a {{count}} persone",
  unlike_one: "Togli mi piace, piace a {{count}} persona",
  unlike_other: "Togli mi piace, piace a {{count}} persone",
  commentCount_one: "{{count}} commento",
  commentCount_other: "{{count}} commenti",
  showEarlier: "Mostra i commenti precedenti",
  offline: "Alcuni commenti non sono ancora sul telefono. Li vedrai quando torni online.",
  loadFailed: "Non riusciamo a caricare i commenti.",
  placeholder: "Scrivi un commento",
  send: "Invia il commento",
  pending: "In attesa",
  deleteComment: "Elimina il commento",
  deleteTitle: "Eliminare il commento?",
  deleteMessage: "Non lo vedrà più nessuno.",
  deleted: "Commento eliminato",
  notSent: "Non inviato",
  copy: "Copia",
  copied: "Testo copiato",
  discard: {
    pendingAction: "Elimina il commento in attesa",
    title: "Eliminare il commento?",
    message: "Non verrà pubblicato e perderai il testo.",
    confirm: "Elimina commento",
  },
};
