from app.mail.mailer import Email, MailDeliveryError
from dev.demo_data.users import UNDELIVERABLE_EMAIL


class SeedMailer:
    """Discards the backdated invites, and fails the one to UNDELIVERABLE_EMAIL."""

    async def send_email(self, email: Email) -> None:
        if email.to == UNDELIVERABLE_EMAIL:
            raise MailDeliveryError("The demo data includes this failed invite on purpose")
