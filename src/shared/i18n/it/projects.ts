import type { projects as english } from "../en/projects";

export const projects: typeof english = {
  title: "Progetti",
  roleSwitch: "Ruolo",
  roles: { provider: "I miei lavori", customer: "Come cliente" },
  allProjects: "Tutti i progetti",
  membershipEnded: "Non fai più parte di “{{name}}”",
  row: {
    progress: "Fatti {{doneCount}} su {{jobCount}}",
    noJobs: "Nessun lavoro",
    toInvoice: "da fatturare",
    waiting: "{{count}} in attesa",
  },
  search: {
    label: "Cerca progetti e lavori",
    showAll: "Mostra tutti i progetti ({{count}})",
    jobs: "Lavori",
  },
  editor: {
    createTitle: "Nuovo progetto",
    createSubtitle: "Raccoglie i lavori per un cliente o un cantiere.",
    editTitle: "Modifica progetto",
    name: "Nome del progetto",
    namePlaceholder: "Ad esempio: casa di via Roma",
    nameRequired: "Dai un nome al progetto.",
    company: "Azienda cliente (facoltativa)",
    companyPlaceholder: "Ad esempio: Studio Conti",
    create: "Crea progetto",
    created: "Progetto creato",
    saved: "Progetto salvato",
  },
  menu: "Opzioni del progetto",
  archive: {
    action: "Archivia progetto",
    description: "Puoi ripristinarlo quando vuoi",
    title: "Archiviare il progetto?",
    message: "Passa tra gli “Archiviati” della Home, esce dai totali e non accetta nuovi lavori.",
    uninvoicedWarning_one: "Hai ancora {{count}} lavoro completato da fatturare.",
    uninvoicedWarning_other: "Hai ancora {{count}} lavori completati da fatturare.",
    uninvoicedAmountWarning: "Hai ancora {{amount}} di lavori completati da fatturare.",
    confirm: "Archivia",
    done: "Progetto archiviato",
  },
  restore: {
    action: "Ripristina progetto",
    description: "Torna a contare nei totali",
    done: "Progetto ripristinato",
  },
  leave: {
    action: "Lascia il progetto",
    title: "Lasciare il progetto?",
    message:
      "Non vedrai più lavori, richieste e fatture, finché {{providerName}} non ti invita di nuovo.",
    confirm: "Lascia",
    done: "Hai lasciato il progetto",
  },
};
