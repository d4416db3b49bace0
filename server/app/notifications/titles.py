"""Notification titles in each language."""

from dataclasses import dataclass

from app.core.language import Language
from app.models.notification import NotificationKind


@dataclass(frozen=True)
class TitleCatalog:
    """`templates` are filled with str.format, from the other fields and the notification."""

    templates: dict[NotificationKind, str]
    # In place of the template of job_created and job_planned.
    job_created_as_done: str
    job_unplanned: str
    deleted_user: str
    photo: str
    video: str
    one_job: str
    many_jobs: str

    def format_job_count(self, job_count: int) -> str:
        return self.one_job if job_count == 1 else self.many_jobs.format(count=job_count)


TITLE_CATALOGS: dict[Language, TitleCatalog] = {
    "en": TitleCatalog(
        templates={
            NotificationKind.JOB_CREATED: "New job: {title}",
            NotificationKind.JOB_COMPLETED: "Job completed: {title}",
            NotificationKind.JOB_UPDATED: "Job updated: {title}",
            NotificationKind.JOB_PLANNED: "Planned for {day}: {title}",
            NotificationKind.JOB_ACCEPTED: "{name} accepted {title}",
            NotificationKind.JOB_REJECTED: "{name} rejected {title}",
            NotificationKind.COMMENT_ADDED: "{name} commented on {title}",
            NotificationKind.JOB_LIKED: "{name} liked {title}",
            NotificationKind.ATTACHMENT_ADDED: "{name} added {attachment} to {title}",
            NotificationKind.BILLING_REQUESTED: "Invoicing request: {jobs}",
            NotificationKind.BILLING_REMINDER: "Reminder: invoicing request for {jobs}",
            NotificationKind.BILLING_CANCELLED: "Invoicing request cancelled",
            NotificationKind.BILLING_ACCEPTED: "{name} approved {approved_count} of {jobs}",
            NotificationKind.BILLING_MODIFIED: "{name} approved {approved_count} of {jobs}",
            NotificationKind.BILLING_REJECTED: "{name} rejected the invoicing request",
            NotificationKind.INVOICE_LINKED: "Invoice {number}: {jobs}",
            NotificationKind.INVOICE_CORRECTED: "Invoice {number} was corrected",
            NotificationKind.INVOICE_UNLINKED: "Invoice {number} was unlinked",
        },
        job_created_as_done="New job: {title} (completed)",
        job_unplanned="Planned day removed: {title}",
        deleted_user="Deleted user",
        photo="a photo",
        video="a video",
        one_job="1 job",
        many_jobs="{count} jobs",
    ),
    "it": TitleCatalog(
        templates={
            NotificationKind.JOB_CREATED: "Nuovo lavoro: {title}",
            NotificationKind.JOB_COMPLETED: "Lavoro completato: {title}",
            NotificationKind.JOB_UPDATED: "Lavoro aggiornato: {title}",
            NotificationKind.JOB_PLANNED: "In programma ({day}): {title}",
            NotificationKind.JOB_ACCEPTED: "{name} ha accettato {title}",
            NotificationKind.JOB_REJECTED: "{name} ha rifiutato {title}",
            NotificationKind.COMMENT_ADDED: "{name} ha commentato {title}",
            NotificationKind.JOB_LIKED: "A {name} piace {title}",
            NotificationKind.ATTACHMENT_ADDED: "{name} ha aggiunto {attachment} a {title}",
            NotificationKind.BILLING_REQUESTED: "Richiesta di fatturazione: {jobs}",
            NotificationKind.BILLING_REMINDER: "Promemoria: richiesta di fatturazione per {jobs}",
            NotificationKind.BILLING_CANCELLED: "Richiesta di fatturazione annullata",
            NotificationKind.BILLING_ACCEPTED: "{name} ha approvato {approved_jobs} su {job_count}",
            NotificationKind.BILLING_MODIFIED: "{name} ha approvato {approved_jobs} su {job_count}",
            NotificationKind.BILLING_REJECTED: "{name} ha rifiutato la richiesta di fatturazione",
            NotificationKind.INVOICE_LINKED: "Fattura {number}: {jobs}",
            NotificationKind.INVOICE_CORRECTED: "La fattura {number} è stata corretta",
            NotificationKind.INVOICE_UNLINKED: "La fattura {number} è stata scollegata",
        },
        job_created_as_done="Nuovo lavoro: {title} (completato)",
        job_unplanned="Giorno previsto rimosso: {title}",
        deleted_user="Utente eliminato",
        photo="una foto",
        video="un video",
        one_job="1 lavoro",
        many_jobs="{count} lavori",
    ),
}
