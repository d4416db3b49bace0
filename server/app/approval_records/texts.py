"""The wording of an answer in each language. Placeholders are filled with str.format."""

from dataclasses import dataclass

from app.core.language import Language
from app.models.job import AnswerChannel


@dataclass(frozen=True, kw_only=True)
class RecordTexts:
    approval_title: str
    rejection_title: str
    approved_one: str
    approved_all: str
    approved_one_of_several: str
    approved_some: str
    rejected: str
    cancelled: str
    deleted_user: str
    provider_label: str
    project_label: str
    company_label: str
    requested_at_label: str
    answered_by_label: str
    email_label: str
    answered_at_label: str
    channel_label: str
    channels: dict[AnswerChannel, str]
    reason_label: str
    approved_section: str
    deferred_section: str
    rejected_section: str
    done_note: str
    rejected_flag: str
    changed_flag: str
    changed_amount_flag: str
    footer: str
    page_number: str


RECORD_TEXTS: dict[Language, RecordTexts] = {
    "en": RecordTexts(
        approval_title="Approval record",
        rejection_title="Rejection record",
        approved_one="{name} approved 1 job",
        approved_all="{name} approved all {count} jobs",
        approved_one_of_several="{name} approved 1 of {requested_count} jobs",
        approved_some="{name} approved {count} of {requested_count} jobs",
        rejected="{name} rejected the invoicing request",
        cancelled="{name} cancelled this request after the answer: {time}.",
        deleted_user="Deleted user",
        provider_label="Provider",
        project_label="Project",
        company_label="Company",
        requested_at_label="Request sent",
        answered_by_label="Answered by",
        email_label="Email address",
        answered_at_label="Answer sent",
        channel_label="Sent from",
        channels={
            AnswerChannel.APP: "The Benestare app",
            AnswerChannel.EMAIL_LINK: "A personal email link",
        },
        reason_label="Reason",
        approved_section="Approved for invoicing",
        deferred_section="Not approved, to be billed later",
        rejected_section="Not approved",
        done_note="Completed: {date}",
        rejected_flag="Rejected before this answer",
        changed_flag="Changed after it was accepted",
        changed_amount_flag="Changed after it was accepted at {amount}",
        footer="This record is not an invoice. Request {request_id}",
        page_number="Page {number}",
    ),
    "it": RecordTexts(
        approval_title="Attestato di benestare",
        rejection_title="Attestato di rifiuto",
        approved_one="{name} ha approvato 1 lavoro",
        approved_all="{name} ha approvato tutti i lavori ({count})",
        approved_one_of_several="{name} ha approvato 1 lavoro su {requested_count}",
        approved_some="{name} ha approvato {count} lavori su {requested_count}",
        rejected="{name} ha rifiutato la richiesta di fatturazione",
        cancelled="{name} ha annullato questa richiesta dopo la risposta: {time}.",
        deleted_user="Utente eliminato",
        provider_label="Fornitore",
        project_label="Progetto",
        company_label="Azienda",
        requested_at_label="Richiesta inviata",
        answered_by_label="Ha risposto",
        email_label="Indirizzo email",
        answered_at_label="Risposta inviata",
        channel_label="Inviata da",
        channels={
            AnswerChannel.APP: "App Benestare",
            AnswerChannel.EMAIL_LINK: "Link personale ricevuto via email",
        },
        reason_label="Motivo",
        approved_section="Approvati per la fatturazione",
        deferred_section="Non approvati, da fatturare più avanti",
        rejected_section="Non approvati",
        done_note="Completato: {date}",
        rejected_flag="Rifiutato prima di questa risposta",
        changed_flag="Modificato dopo essere stato accettato",
        changed_amount_flag="Modificato dopo essere stato accettato a {amount}",
        footer="Questo documento non è una fattura. Richiesta {request_id}",
        page_number="Pagina {number}",
    ),
}
