import type { invoices as english } from "../en/invoices";

export const invoices: typeof english = {
  title: "Fatture",
  jobDone: "Completato {{day}}",
  chooseJobs: "Scegli i lavori da fatturare",
  withoutAmount: "{{count}} senza importo",
  outdatedJobs: {
    message: "Un lavoro è appena cambiato. Ricontrolla il totale.",
    action: "Rivedi",
  },
  vat: {
    exempt: "IVA non dovuta",
    netCaption: "IVA esclusa · {{amount}}\u00a0con\u00a0IVA",
    surcharge: "+\u00a0IVA\u00a0{{rate}}",
    grossCaption: "{{amount}} + IVA {{rate}}",
  },
  year: {
    label: "Anno",
    total: "Fatturato",
    totalBeforeVat: "Fatturato, IVA esclusa",
    chartLabel: "Fatturato per mese. {{amounts}}",
  },
  list: {
    cardLabel: "Fattura {{title}}, {{projectName}}, {{date}}, {{amount}}",
    moreJobs_one: "e un altro lavoro",
    moreJobs_other: "e altri {{count}} lavori",
    emptyTitle: "Ancora nessuna fattura",
    emptyMessage: {
      provider: "Emetti la fattura con il tuo gestionale, poi collega qui il suo numero ai lavori.",
      customer: "Qui trovi le fatture, con i loro lavori, appena il tuo fornitore le collega.",
    },
  },
  form: {
    number: "Numero fattura",
    numberRequired: "Scrivi il numero della fattura.",
    lastNumber: "Ultima collegata: {{number}}",
    useNumber: "Usa {{number}}",
    numberInOtherProject: "Hai già usato il numero {{number}} nel {{year}}, per {{projectName}}.",
    futureDate: "Questa data è nel futuro.",
    impossibleYear: "Scegli una data dal {{minYear}} al {{maxYear}}.",
    date: "Data fattura",
    note: "Nota, solo per te (facoltativa)",
    notePlaceholder: "Ad esempio: scade a 30 giorni",
  },
  link: {
    title: "Collega fattura",
    subtitle: "Emetti la fattura con il tuo gestionale, poi scrivi qui il numero.",
    submit_one: "Segna {{count}} lavoro come fatturato",
    submit_other: "Segna {{count}} lavori come fatturati",
    done: "Fattura {{number}} collegata",
  },
  detail: {
    title: "Fattura",
    notFoundTitles: {
      unlinked: "La fattura è stata scollegata",
      projectDeleted: "Il progetto di questa fattura è stato eliminato",
      unknown: "Questa fattura non è più disponibile",
    },
    total: "Totale",
    note: "Nota, solo per te",
    request: "Richiesta di fatturazione",
    rejectedJob: "Rifiutato",
    requestHint: "Vedi il benestare",
  },
  correct: {
    action: "Correggi",
    title: "Correggi fattura",
    subtitle: "Nel tuo gestionale non cambia nulla.",
    submit: "Salva modifiche",
    done: "Fattura corretta",
  },
  unlink: {
    action: "Scollega",
    title: "Scollegare la fattura {{number}}?",
    message_one:
      "Il lavoro torna da fatturare e un benestare già dato resta valido. La fattura rimane nel tuo gestionale.",
    message_other:
      "I suoi {{count}} lavori tornano da fatturare e un benestare già dato resta valido. La fattura rimane nel tuo gestionale.",
    confirm: "Scollega fattura",
    done: "Fattura {{number}} scollegata",
  },
  copy: {
    action: "Copia righe",
    total: "Totale IVA esclusa",
    done_one: "{{count}} riga copiata",
    done_other: "{{count}} righe copiate",
  },
  export: {
    title: "Esporta le fatture",
    subtitle:
      "Un file CSV per Excel o per il commercialista, con una riga per ogni lavoro fatturato.",
    thisYear: "Quest’anno",
    lastYear: "L’anno scorso",
    allYears: "Tutti gli anni",
    empty: "Non ci sono fatture da esportare.",
    emptyYear: "Non ci sono fatture del {{year}} da esportare.",
    fileName: "fatture",
  },
};
