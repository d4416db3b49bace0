import { MAX_ATTACHMENTS_PER_JOB } from "@/shared/api/limits.generated";

import type { errors as english } from "../en/errors";

const SERVER_ERROR = "Qualcosa è andato storto da parte nostra.";
const CONFLICT = "Aggiornato da qualcun altro";

export const errors: typeof english = {
  codes: {
    unauthenticated: "L’accesso è scaduto. Accedi di nuovo per continuare.",
    invalid_code: "Codice non valido o scaduto",
    forbidden: "Il tuo ruolo in questo progetto non lo permette.",
    membership_removed: "Non fai più parte del progetto",
    not_found: "Non è più disponibile.",
    method_not_allowed: "Aggiorna l’app per farlo.",
    version_conflict: CONFLICT,
    invalid_state: CONFLICT,
    job_locked: "Questo lavoro è in una richiesta o in una fattura e non si può modificare.",
    job_not_eligible: "Alcuni lavori non si possono più fatturare. Ricontrolla l’elenco.",
    approval_not_allowed: "Qui puoi leggere e commentare, ma non accettare o approvare.",
    no_recipient:
      "Il sollecito non arriverebbe a nessuno che possa approvare. Condividi la richiesta.",
    no_active_member:
      "Nel progetto non c’è ancora nessuno che possa approvare. Controlla i membri.",
    duplicate_invoice_number: "Il progetto ha già una fattura con questo numero in quell’anno.",
    already_member: "Questa persona è già nel progetto.",
    member_limit_reached: "Un progetto può avere al massimo 100 membri.",
    attachment_limit_reached: `Un lavoro può avere al massimo ${MAX_ATTACHMENTS_PER_JOB} tra foto e video.`,
    project_archived: "Il progetto è archiviato. Ripristinalo per pubblicare un lavoro.",
    id_conflict: "Salvataggio non riuscito. Chiudi il modulo e riprova.",
    payload_too_large: "È troppo grande per essere inviato.",
    unsupported_media_type:
      "Questo formato non è supportato. Prova con una foto JPEG o un video MP4.",
    damaged_file: "Il file è danneggiato e non si apre. Scegline un altro.",
    storage_quota_exceeded: "Hai esaurito lo spazio. Elimina qualche tua foto o video e riprova.",
    missing_file: "Il file non è più disponibile. Toglilo e aggiungilo di nuovo.",
    validation_failed: "Alcuni dati non sono validi. Controllali e riprova.",
    rate_limited: "Troppi tentativi. Riprova più tardi.",
    internal_error: SERVER_ERROR,
    mail_unavailable: "Non siamo riusciti a inviare l’email.",
    database_unavailable: SERVER_ERROR,
    storage_unavailable: "Non siamo riusciti a salvare il file.",
    network_error: "Il server non risponde.",
  },
  rateLimitedFor: "Troppi tentativi. Riprova tra {{duration}}.",
  removedMessage: "Per vederlo ancora, chiedi al titolare di invitarti di nuovo.",
  notFoundTitle: "Non più disponibile",
  notFoundMessage: "Qui non c’è più niente da vedere.",
  crashTitle: "Qualcosa è andato storto",
  crashMessage: "Benestare ha avuto un problema. I tuoi lavori e le bozze sono al sicuro.",
  restart: "Ricomincia",
};
