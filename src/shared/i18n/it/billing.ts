import { bulk } from "./billingBulk";
import type * as english from "../en/billing";

export const billing: typeof english.billing = {
  chooseProject: "Quale progetto?",
  alreadyAsked: "benestare già chiesto",
  viewRequest: "Vedi richiesta",
  states: {
    pending: "In attesa",
    accepted: "Approvata",
    modified: "Ridotta",
    rejected: "Rifiutata",
    cancelled: "Annullata",
    invoiced: "Fatturata",
  },
  checklist: {
    title: "Lavori da fatturare",
    jobCount_one: "{{count}} completato",
    jobCount_other: "{{count}} completati",
    selectAll: "Seleziona tutti",
    clearSelection: "Deseleziona",
    selectedCount_zero: "Nessun lavoro scelto",
    selectedCount_one: "{{count}} lavoro scelto",
    selectedCount_other: "{{count}} lavori scelti",
    limitReached:
      "Una richiesta o una fattura contiene al massimo {{limit}} lavori. Fattura gli altri dopo.",
    requestedTag: "In attesa di benestare",
    approvedTag: "Approvato",
    requestedReason: "Questo lavoro è già in una richiesta. Attendi la risposta o annullala.",
    approvedReason: "Hai già il benestare. Per chiederlo di nuovo, annulla la richiesta.",
    omittedJobs_one:
      "{{count}} lavoro approvato resta fuori: perde il benestare e potrai fatturarlo più avanti.",
    omittedJobs_other:
      "{{count}} lavori approvati restano fuori: perdono il benestare e potrai fatturarli più avanti.",
    emptyTitle: "Niente da fatturare",
    emptyMessage: "I lavori compaiono qui quando li segni come completati.",
    openProject: "Apri il progetto",
  },
  objections: {
    jobRejected: {
      tag: "Rifiutato dal cliente",
      warning_one: "Comprende {{count}} lavoro rifiutato dal cliente.",
      warning_other: "Comprende {{count}} lavori rifiutati dal cliente.",
    },
    requestRejected: {
      tag: "Era in una richiesta rifiutata",
      warning_one: "Comprende {{count}} lavoro di una richiesta che il cliente ha rifiutato.",
      warning_other: "Comprende {{count}} lavori di una richiesta che il cliente ha rifiutato.",
    },
    deferred: {
      tag: "Rimandato dal cliente",
      warning_one: "Comprende {{count}} lavoro che il cliente ha chiesto di fatturare più avanti.",
      warning_other:
        "Comprende {{count}} lavori che il cliente ha chiesto di fatturare più avanti.",
    },
  },
  ask: {
    action: "Chiedi il benestare",
    title: "Chiedere il benestare?",
    message: "Il cliente può approvare la richiesta, rifiutarla o rimandare alcuni lavori.",
    confirm: "Invia richiesta",
    done: "Richiesta inviata",
    approvedJobs_one: "{{count}} lavoro è già approvato, quindi resta fuori.",
    approvedJobs_other: "{{count}} lavori sono già approvati, quindi restano fuori.",
    nobodyNotified: "Le notifiche sono disattivate per tutti i membri: nessuno verrà avvisato.",
    noApproverTitle: "Nessuno può ancora rispondere",
    noApproverMessage:
      "Invita un cliente, oppure attiva “Può approvare” per un membro. Puoi comunque collegare una fattura senza chiedere.",
    invite: "Invita un cliente",
  },
  bulk,
  noApprover: {
    title: "Nessuno può rispondere",
    descriptions: {
      provider:
        "Nessun membro del progetto può approvare. Invita un cliente o annulla la richiesta.",
      customer: "Nessun membro del progetto può approvare. Parlane con il tuo fornitore.",
    },
    invite: "Invita",
    jobMessage:
      "Nessuno può rispondere alla richiesta per questo lavoro. Invita un cliente o annullala.",
  },
  lastAnswer: {
    byCurrentUser: {
      accepted: "l’hai accettato",
      rejected: "L’avevi rifiutato",
      changed: "Modificato dopo il tuo ok",
      acceptedAmount: "Avevi accettato {{amount}}",
    },
    byOther: {
      accepted: "accettato da {{name}}",
      rejected: "Rifiutato da {{name}}",
      changed: "Modificato dopo l’ok di {{name}}",
      acceptedAmount: "{{name}} aveva accettato {{amount}}",
    },
    byUnknown: {
      accepted: "accettato",
      rejected: "Era stato rifiutato",
      changed: "Modificato dopo l’accettazione",
      acceptedAmount: "Accettato a {{amount}}",
    },
  },
  request: {
    title: "Richiesta di fatturazione",
    notFoundTitle: "Questa richiesta non è più disponibile",
    review: "Esamina la richiesta",
    viewInvoice: "Vedi fattura",
    outcomes: { deferred: "Più avanti", omitted: "Fuori fattura" },
    invoicedLater: "Fatturato dopo · {{number}}",
    partialJobCount_zero: "Nessun lavoro scelto",
    partialJobCount_one: "{{count}} lavoro su {{totalCount}}",
    partialJobCount_other: "{{count}} lavori su {{totalCount}}",
    laterAmount: "{{amount}} più avanti",
    titles: {
      pending: "In attesa di risposta",
      accepted: "Approvata per intero",
      modified: "Approvata in parte",
      rejected: "Richiesta rifiutata",
      cancelled: "Richiesta annullata",
      invoiced: "Fatturata",
    },
    descriptions: {
      pending: "I lavori restano bloccati fino alla risposta o all’annullamento.",
      onlyInvited: "Il cliente non è ancora entrato nel progetto: vedrà la richiesta appena entra.",
      cannotApprove:
        "A questa richiesta risponde un altro membro. Tu puoi leggere i lavori e commentarli.",
      omitted_one:
        "{{count}} lavoro è rimasto fuori da una fattura e ha perso il benestare. Il resto approvato si può fatturare.",
      omitted_other:
        "{{count}} lavori sono rimasti fuori da una fattura e hanno perso il benestare. Il resto approvato si può fatturare.",
      accepted: "Si può fatturare tutto quello che c’è nella richiesta.",
      modified: "Si possono fatturare i lavori approvati. Gli altri più avanti.",
      rejected: "I lavori possono entrare in una nuova richiesta.",
      cancelled: "I lavori possono entrare in una nuova richiesta.",
      invoiced: "Collegata alla fattura {{number}}.",
    },
  },
  history: {
    reminded: "Sollecito inviato",
    byOther: {
      sent: "{{name}} ha inviato la richiesta",
      fromEmail: "{{decision}}, dalla sua email",
      approvedAll_one: "{{name}} ha approvato il lavoro",
      approvedAll_other: "{{name}} ha approvato tutti i lavori",
      approvedSome_one: "{{name}} ha approvato {{count}} lavoro su {{requestedCount}}",
      approvedSome_other: "{{name}} ha approvato {{count}} lavori su {{requestedCount}}",
      rejected: "{{name}} ha rifiutato la richiesta",
      cancelled: "{{name}} ha annullato la richiesta",
    },
    byCurrentUser: {
      sent: "Hai inviato la richiesta",
      fromEmail: "{{decision}}, dalla tua email",
      approvedAll_one: "Hai approvato il lavoro",
      approvedAll_other: "Hai approvato tutti i lavori",
      approvedSome_one: "Hai approvato {{count}} lavoro su {{requestedCount}}",
      approvedSome_other: "Hai approvato {{count}} lavori su {{requestedCount}}",
      rejected: "Hai rifiutato la richiesta",
      cancelled: "Hai annullato la richiesta",
    },
  },
  answer: {
    title_one: "{{name}} chiede di fatturare {{count}} lavoro",
    title_other: "{{name}} chiede di fatturare {{count}} lavori",
    hint_one: "Accetta, oppure rifiuta se preferisci che sia fatturato più avanti.",
    hint_other: "Togli la spunta ai lavori che preferisci far fatturare più avanti.",
    reason: "Motivo (facoltativo)",
    flagCount: {
      byCurrentUser_one: "{{count}} lavoro è diverso da quanto avevi concordato.",
      byCurrentUser_other: "{{count}} lavori sono diversi da quanto avevi concordato.",
      byOther_one: "{{count}} lavoro è diverso da quanto concordato.",
      byOther_other: "{{count}} lavori sono diversi da quanto concordato.",
    },
    acceptsFlagged_one: "Approvando, accetti questo lavoro così com’è ora.",
    acceptsFlagged_other: "Approvando, accetti questi lavori così come sono ora.",
    unsent: {
      byCurrentUser:
        "La tua prima risposta era già arrivata: le modifiche successive non sono partite.",
      byOther: "La richiesta è stata chiusa prima che tu inviassi la tua risposta.",
      copy: "Copia testo",
      copied: "Copiato. Puoi incollarlo nei commenti di un lavoro.",
      dismiss: "Scarta",
    },
    alreadySent: "La tua prima risposta era già partita: questa modifica non è stata salvata.",
    noneChecked: "Spunta almeno un lavoro, oppure rifiuta la richiesta.",
    accepted: {
      action: "Accetta tutto",
      title: "Dare il benestare?",
      message: "{{name}} potrà fatturare l’intera richiesta. Non potrai cambiare risposta.",
      confirm: "Dai il benestare",
    },
    modified: {
      action: "Invia elenco ridotto",
      title: "Inviare l’elenco ridotto?",
      message:
        "{{name}} potrà fatturare i lavori spuntati, gli altri più avanti. Non potrai cambiare risposta.",
      placeholder: "Ad esempio: fattura il resto il mese prossimo",
      confirm: "Invia",
    },
    rejected: {
      action: "Rifiuta",
      title: "Rifiutare la richiesta?",
      message: "{{name}} vedrà la tua risposta e potrà inviare una nuova richiesta.",
      placeholder: "Ad esempio: aspettiamo il collaudo",
      confirm: "Rifiuta richiesta",
    },
    done: "Risposta inviata a {{name}}",
  },
  cancel: {
    action: "Annulla richiesta",
    title: "Annullare la richiesta?",
    pendingMessage: "Il cliente non potrà più rispondere e i lavori verranno sbloccati.",
    approvedMessage:
      "I lavori verranno sbloccati e perderanno il benestare. La richiesta mostrerà ancora cosa era stato approvato.",
    keep: "Mantieni richiesta",
    done: "Richiesta annullata. I lavori sono sbloccati.",
  },
  remind: {
    action: "Sollecita",
    done: "Sollecito inviato",
    inviteResent: "Invito inviato di nuovo",
    noRecipient:
      "Il sollecito non arriverebbe a nessuno che può approvare. Condividi la richiesta.",
    tooSoon: "È già partito un sollecito. Potrai inviarne un altro tra {{duration}}.",
  },
  share: {
    action: "Condividi",
    hint: "Manda riepilogo e link, ad esempio su WhatsApp",
    text_one:
      "Posso fatturare {{count}} lavoro per {{projectName}}? Totale {{amount}} ({{caption}}).\nLeggi e rispondi qui: {{url}}",
    text_other:
      "Posso fatturare {{count}} lavori per {{projectName}}? Totale {{amount}} ({{caption}}).\nLeggi e rispondi qui: {{url}}",
  },
  record: {
    title: "Attestato di benestare",
    hint: "PDF da conservare con la fattura",
    rejectionHint: "PDF della richiesta e della risposta",
    fileName: "benestare",
  },
  export: {
    action: "Esporta CSV",
    fileName: "da-fatturare",
    empty: "Non c’è niente di pronto da fatturare, quindi niente da esportare.",
  },
  waiting: {
    title: "{{count}} richieste di fatturazione ti aspettano",
    seeAll: "Vedi tutte e {{count}}",
  },
  list: {
    notJoined: "Invito in attesa",
    section: "Richieste o fatture",
    requests: "Richieste",
    filter: "Filtra per progetto",
    groups: {
      ready: "Pronte da fatturare",
      waitingForCustomer: "In attesa di risposta",
      waitingForUser: "Aspettano te",
      earlier: "Precedenti",
    },
    sent: "inviata {{day}}",
    reminded: "sollecitata {{day}}",
    ofRequested: "su {{amount}} richiesti",
    emptyTitle: "Ancora nessuna richiesta",
    emptyMessage: {
      provider: "A lavori completati, chiedi al cliente il benestare per fatturarli.",
      customer: "Quando il tuo fornitore chiede il benestare per fatturare, rispondi da qui.",
    },
    openProjects: "Vai ai tuoi progetti",
    noResultsTitle: "Nessuna richiesta in questo progetto",
    noResultsMessage: "Potrebbero essercene negli altri progetti.",
    clearFilter: "Mostra tutti i progetti",
  },
};
