import type { home as english } from "../en/home";

export const home: typeof english = {
  greeting: "Ciao, {{name}}",
  totals: {
    uninvoiced: "Completati, da fatturare",
    jobUnit_one: "lavoro",
    jobUnit_other: "lavori",
    highPriority: "Priorità alta",
    todo: "Da fare",
    done: "Lavori completati",
    doneToday: "Completati oggi",
    doneWeek: "Completati questa settimana",
    doneMonth: "Completati questo mese",
    doneYear: "Completati quest’anno",
  },
  periods: { doneToday: "Oggi", doneWeek: "Settimana", doneMonth: "Mese", doneYear: "Anno" },
  requests: {
    title: "Richieste di fatturazione",
    approved: "{{count}} da fatturare",
    pending: "{{count}} in attesa",
    none: "Nessuna richiesta aperta",
  },
  projects: {
    create: "Nuovo progetto",
    archived: "Archiviati",
    count_one: "{{count}} progetto",
    count_other: "{{count}} progetti",
    emptyTitle: "Crea il tuo primo progetto",
    emptyMessage:
      "Invita il cliente, pubblica ogni lavoro e chiedi il benestare prima di fatturare.",
    inviteHint: "Aspetti un invito? Fattelo mandare a {{email}}.",
    startOwn: "Crea un progetto tuo",
  },
  newJob: { action: "Nuovo lavoro", chooseProject: "Nuovo lavoro: in quale progetto?" },
  waiting: {
    jobCount_one: "{{count}} lavoro da accettare",
    jobCount_other: "{{count}} lavori da accettare",
    allJobs: "Vedi tutti i lavori da accettare ({{count}})",
    noneTitle: "Sei in pari",
    noneMessage: "Non c’è nulla a cui rispondere",
  },
};
