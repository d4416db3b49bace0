"""The wording of the emails in each language. Placeholders are filled with str.format."""

from dataclasses import dataclass

from app.core.language import Language


@dataclass(frozen=True)
class SignInCodeText:
    subject: str
    heading: str
    instruction: str
    expiry: str
    footer: str


@dataclass(frozen=True)
class InviteText:
    subject: str
    heading: str
    project_label: str
    introduction: str
    features: tuple[str, ...]
    instruction: str
    download_label: str
    footer: str


@dataclass(frozen=True)
class DigestText:
    subject_many: str
    heading_one: str
    heading_many: str
    instruction: str
    footer: str


SIGN_IN_CODE_TEXTS: dict[Language, SignInCodeText] = {
    "en": SignInCodeText(
        subject="{code} is your Benestare code",
        heading="Your sign-in code",
        instruction="Enter this code in the app to sign in.",
        expiry="It works once and expires in {ttl_minutes} minutes. Don’t share it with anyone.",
        footer="Didn’t ask for a code? You can ignore this email: nobody can sign in without it.",
    ),
    "it": SignInCodeText(
        subject="{code} è il tuo codice Benestare",
        heading="Il tuo codice di accesso",
        instruction="Inserisci questo codice nell’app per accedere.",
        expiry="Vale una sola volta e scade tra {ttl_minutes} minuti. Non darlo a nessuno.",
        footer="Non hai chiesto un codice? Ignora questa email: senza, nessuno può accedere.",
    ),
}

INVITE_TEXTS: dict[Language, InviteText] = {
    "en": InviteText(
        subject="{provider_name} invited you to {project_name} on Benestare",
        heading="{provider_name} invited you to follow the work",
        project_label="Project",
        introduction="With Benestare you can:",
        features=(
            "See each job as it is posted and completed",
            "Accept jobs, comment and add photos",
            "Choose which finished jobs can be invoiced",
        ),
        instruction="Install the Benestare app and sign in with this address:",
        download_label="Get the app",
        footer="Don’t know {provider_name}? You can ignore this email.",
    ),
    "it": InviteText(
        subject="{provider_name} ti invita al progetto {project_name} su Benestare",
        heading="{provider_name} ti invita a seguire i lavori",
        project_label="Progetto",
        introduction="Con Benestare puoi:",
        features=(
            "Vedere ogni lavoro, da quando è pubblicato a quando è completato",
            "Accettare i lavori, commentare e aggiungere foto",
            "Scegliere quali lavori completati si possono fatturare",
        ),
        instruction="Installa l’app Benestare e accedi con questo indirizzo:",
        download_label="Scarica l’app",
        footer="Non conosci {provider_name}? Puoi ignorare questa email.",
    ),
}

DIGEST_TEXTS: dict[Language, DigestText] = {
    "en": DigestText(
        subject_many="{count} updates on Benestare",
        heading_one="You have an update to read",
        heading_many="You have {count} updates to read",
        instruction="Open the Benestare app to see the details and answer.",
        footer=(
            "We email you only what you haven’t read in the app. "
            "To stop, turn off Notifications in Settings."
        ),
    ),
    "it": DigestText(
        subject_many="{count} novità su Benestare",
        heading_one="Hai una novità da leggere",
        heading_many="Hai {count} novità da leggere",
        instruction="Apri l’app Benestare per vedere i dettagli e rispondere.",
        footer=(
            "Ti scriviamo solo quello che non hai letto nell’app. "
            "Per non ricevere queste email, disattiva Notifiche in Impostazioni."
        ),
    ),
}
