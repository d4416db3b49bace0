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
    loadFailed: "Non riusciamo a riprodurre questo video",
  },
  deleteMessage: "Sparisce dal lavoro per tutti. Non si può annullare.",
  refusals: {
    unsupportedFormat: "Questo formato non è supportato. Prova con una foto JPEG o un video MP4.",
    unreadable: "Non riusciamo ad aprire un file che hai scelto. Provane un altro.",
    missingFile: "Il file non è più disponibile. Toglilo e aggiungilo di nuovo.",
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
  uploads: {
    running_one: "Caricamento di {{count}} file…",
    running_other: "Caricamento di {{count}} file…",
    failed_one: "{{count}} file non caricato",
    failed_other: "{{count}} file non caricati",
    failedToast: "Un caricamento non è riuscito. Lo trovi nel lavoro.",
    retry: "Riprova il caricamento",
  },
};
