import type { attachments as english } from "../en/attachments";

export const attachments: typeof english = {
  fieldLabel: "Foto e video",
  counter: "{{position}} di {{total}}",
  add: "Aggiungi foto o video",
  preparing: "Preparazione dei file…",
  hiddenCount: "+{{count}}",
  size: "{{megabytes}}\u00a0MB",
  sources: {
    camera: "Scatta una foto",
    videoCamera: "Registra un video",
    library: "Scegli dalla galleria",
  },
  videoHint: "Un video breve, fino a {{megabytes}}\u00a0MB",
  photo: {
    label: "Foto {{position}} di {{total}}",
    remove: "Togli la foto {{position}}",
    progress: "Caricamento della foto {{position}}",
    tooLarge: "Questa foto pesa {{megabytes}}\u00a0MB. Il limite è {{maxMegabytes}}\u00a0MB.",
    delete: "Elimina foto",
    deleteTitle: "Eliminare questa foto?",
    deleted: "Foto eliminata",
    discard: "Elimina foto",
    discardTitle: "Eliminare questa foto?",
    discardMessage: "Non verrà inviata. Se l’hai scattata in Benestare, non ce n’è un’altra copia.",
    loadFailed: "Non riusciamo ad aprire questa foto",
  },
  video: {
    label: "Video {{position}} di {{total}}",
    remove: "Togli il video {{position}}",
    progress: "Caricamento del video {{position}}",
    tooLarge: "Questo video pesa {{megabytes}}\u00a0MB. Il limite è {{maxMegabytes}}\u00a0MB.",
    delete: "Elimina video",
    deleteTitle: "Eliminare questo video?",
    deleted: "Video eliminato",
    discard: "Elimina video",
    discardTitle: "Eliminare questo video?",
    discardMessage:
      "Non verrà inviato. Se l’hai registrato in Benestare, non ce n’è un’altra copia.",
    loadFailed: "Non riusciamo a riprodurre questo video",
  },
  deleteMessage: "Sparisce dal lavoro per tutti. Non si può annullare.",
  refusals: {
    unreadable: "Un file che hai scelto è danneggiato o illeggibile. Scegline un altro.",
    libraryFailed: "Non riusciamo ad aprire un file che hai scelto. Provane un altro.",
    recordingMessage:
      "Registrane uno più breve da allegare. Salva una copia di questo, altrimenti andrà perso.",
    cameraFailed: "Non riusciamo ad aprire la fotocamera.",
  },
  permission: {
    cameraTitle: "Consenti l’accesso alla fotocamera",
    cameraMessage:
      "A Benestare serve la fotocamera per fare foto e video di un lavoro. Attivala nelle Impostazioni. Tutto il resto funziona comunque.",
    libraryTitle: "Consenti l’accesso alle foto",
    libraryMessage:
      "A Benestare serve la tua galleria per allegare foto e video. Attivala nelle Impostazioni. Tutto il resto funziona comunque.",
    dismiss: "Non ora",
  },
  report: {
    titles: { comment: "Segnala il commento", photo: "Segnala la foto", video: "Segnala il video" },
    message:
      "È un contenuto offensivo o illecito? Scrivici a {{supportEmail}}. L’autore non riceve avvisi.",
    confirm: "Scrivi l’email",
    subjects: {
      comment: "Segnalazione di un commento su Benestare",
      photo: "Segnalazione di una foto su Benestare",
      video: "Segnalazione di un video su Benestare",
    },
    emailBody: "Riferimento: {{id}}\r\nLavoro: {{jobId}}\r\n\r\nChe cosa non va:\r\n",
  },
  uploads: {
    running_one: "Caricamento di {{count}} file…",
    running_other: "Caricamento di {{count}} file…",
    offline_one: "{{count}} file partirà quando torni online.",
    offline_other: "{{count}} file partiranno quando torni online.",
    interrupted: "Caricamento interrotto. Riproviamo in automatico.",
    failed_one: "{{count}} file non caricato",
    failed_other: "{{count}} file non caricati",
    retry: "Riprova il caricamento",
  },
};
