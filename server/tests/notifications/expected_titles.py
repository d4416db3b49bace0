"""The titles of the notifications that `ProjectEvents.trigger_kind` causes."""

from app.models.notification import NotificationKind

ENGLISH_TITLE_BY_KIND = {
    NotificationKind.JOB_CREATED: "New job: Hallway dimmer",
    NotificationKind.JOB_COMPLETED: "Job completed: Hallway dimmer",
    NotificationKind.JOB_UPDATED: "Job updated: Hallway dimmer",
    NotificationKind.JOB_PLANNED: "Planned for 9 March 2027: Hallway dimmer",
    NotificationKind.JOB_ACCEPTED: "Giulia Rossi accepted Hallway dimmer",
    NotificationKind.JOB_REJECTED: "Giulia Rossi rejected Hallway dimmer",
    NotificationKind.COMMENT_ADDED: "Giulia Rossi commented on Hallway dimmer",
    NotificationKind.JOB_LIKED: "Giulia Rossi liked Hallway dimmer",
    NotificationKind.ATTACHMENT_ADDED: "Giulia Rossi added a photo to Hallway dimmer",
    NotificationKind.BILLING_REQUESTED: "Invoicing request: 3 jobs",
    NotificationKind.BILLING_REMINDER: "Reminder: invoicing request for 3 jobs",
    NotificationKind.BILLING_CANCELLED: "Invoicing request cancelled",
    NotificationKind.BILLING_ACCEPTED: "Giulia Rossi approved 3 of 3 jobs",
    NotificationKind.BILLING_MODIFIED: "Giulia Rossi approved 2 of 3 jobs",
    NotificationKind.BILLING_REJECTED: "Giulia Rossi rejected the invoicing request",
    NotificationKind.INVOICE_LINKED: "Invoice 2025/041: 2 jobs",
    NotificationKind.INVOICE_CORRECTED: "Invoice 2025/042 was corrected",
    NotificationKind.INVOICE_UNLINKED: "Invoice 2025/041 was unlinked",
}

ITALIAN_TITLE_BY_KIND = {
    NotificationKind.JOB_CREATED: "Nuovo lavoro: Hallway dimmer",
    NotificationKind.JOB_COMPLETED: "Lavoro completato: Hallway dimmer",
    NotificationKind.JOB_UPDATED: "Lavoro aggiornato: Hallway dimmer",
    NotificationKind.JOB_PLANNED: "In programma (9 marzo 2027): Hallway dimmer",
    NotificationKind.JOB_ACCEPTED: "Giulia Rossi ha accettato Hallway dimmer",
    NotificationKind.JOB_REJECTED: "Giulia Rossi ha rifiutato Hallway dimmer",
    NotificationKind.COMMENT_ADDED: "Giulia Rossi ha commentato Hallway dimmer",
    NotificationKind.JOB_LIKED: "A Giulia Rossi piace Hallway dimmer",
    NotificationKind.ATTACHMENT_ADDED: "Giulia Rossi ha aggiunto una foto a Hallway dimmer",
    NotificationKind.BILLING_REQUESTED: "Richiesta di fatturazione: 3 lavori",
    NotificationKind.BILLING_REMINDER: "Promemoria: richiesta di fatturazione per 3 lavori",
    NotificationKind.BILLING_CANCELLED: "Richiesta di fatturazione annullata",
    NotificationKind.BILLING_ACCEPTED: "Giulia Rossi ha approvato 3 lavori su 3",
    NotificationKind.BILLING_MODIFIED: "Giulia Rossi ha approvato 2 lavori su 3",
    NotificationKind.BILLING_REJECTED: "Giulia Rossi ha rifiutato la richiesta di fatturazione",
    NotificationKind.INVOICE_LINKED: "Fattura 2025/041: 2 lavori",
    NotificationKind.INVOICE_CORRECTED: "La fattura 2025/042 è stata corretta",
    NotificationKind.INVOICE_UNLINKED: "La fattura 2025/041 è stata scollegata",
}
