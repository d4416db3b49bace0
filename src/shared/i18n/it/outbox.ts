import type { outbox as english } from "../en/outbox";

export const outbox: typeof english = {
  title: "Da inviare",
  subtitle: "Salvati su questo telefono",
  emptyTitle: "Tutto inviato",
  emptyMessage: "Qui trovi le tue bozze e quello che fai senza connessione.",
  sections: {
    waiting: "Partono quando torni online",
    sending: "Invio in corso",
    refused: "Da controllare",
    drafts: "Bozze",
  },
  summary: {
    single: "{{items}} da inviare",
    both: "{{changes}} e {{drafts}} da inviare",
    changeCount_one: "{{count}} modifica",
    changeCount_other: "{{count}} modifiche",
    draftCount_one: "{{count}} bozza",
    draftCount_other: "{{count}} bozze",
  },
  pendingTitles: {
    comment: "Commento",
    completion: "Segna come completato",
    like: "Mi piace",
    unlike: "Togli mi piace",
    photo: "Foto",
    video: "Video",
  },
  refusedTitles: {
    comment: "Commento non inviato",
    completion: "Non segnato come completato",
    like: "Mi piace non inviato",
    unlike: "Mi piace non tolto",
    photo: "Foto non inviata",
    video: "Video non inviato",
  },
  refusedToasts: {
    comment: "Commento non inviato. Trovi il testo nella Home.",
    completion: "Un lavoro non è stato segnato come completato. Trovi il motivo nella Home.",
    like: "Mi piace non inviato. Trovi il motivo nella Home.",
    upload: "Un file non è stato caricato. Lo trovi nella Home.",
  },
  reasons: {
    jobDeleted: "Il lavoro è stato eliminato.",
    membershipRemoved: "Non fai più parte del progetto.",
  },
  discard: "Elimina",
  discardLabel: "Elimina: {{title}}, {{jobTitle}}",
  saveCopy: "Salva copia",
};
