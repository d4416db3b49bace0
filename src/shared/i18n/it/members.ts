import type { members as english } from "../en/members";

export const members: typeof english = {
  title: "Membri",
  memberCount_one: "{{count}} membro",
  memberCount_other: "{{count}} membri",
  notifications: "Notifiche",
  notificationsFor: "Notifiche per {{name}}",
  disabledExplanation: "I membri disattivati mantengono l’accesso, ma non ricevono notifiche.",
  connectionRequired: "Per gestire i membri ti serve una connessione.",
  optionsFor: "Opzioni per {{name}}",
  emptyTitle: "Ancora nessun membro",
  emptyMessage:
    "Scrivi qui sopra l’email del cliente: potrà seguire i lavori e darti il benestare.",
  status: {
    active: "Attivo",
    disabled: "Disattivato",
    invited: "Invitato",
    inviteFailed: "Invito non inviato",
  },
  invite: {
    label: "Invita un cliente",
    placeholder: "Indirizzo email",
    hint: "I membri vedono tutti i lavori e gli importi del progetto.",
    send: "Manda l’invito",
    sent: "Invito inviato",
    failed: "L’email di invito non è partita.",
    resend: "Manda di nuovo l’invito",
    retryFor: "Riprova l’invito a {{email}}",
    ownAddress: "Questo è il tuo indirizzo. Scrivi quello del cliente.",
    alreadyInvited: "Indirizzo già invitato. Puoi mandare di nuovo l’invito dall’elenco qui sotto.",
    dailyLimit: "Puoi mandare al massimo 100 inviti al giorno. Riprova più tardi.",
    dailyLimitFor: "Puoi mandare al massimo 100 inviti al giorno. Riprova tra {{duration}}.",
  },
  remove: {
    action: "Rimuovi dal progetto",
    title: "Rimuovere questo membro?",
    message: "{{name}} perderà subito l’accesso al progetto. Potrai mandare un nuovo invito.",
    confirm: "Rimuovi membro",
    done: "Membro rimosso",
  },
  withdraw: {
    action: "Ritira l’invito",
    title: "Ritirare l’invito?",
    message: "{{name}} non potrà entrare nel progetto. Potrai mandare un nuovo invito.",
    confirm: "Ritira l’invito",
    done: "Invito ritirato",
  },
};
