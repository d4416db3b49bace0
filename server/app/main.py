"""The production entry point: `uvicorn app.main:app`."""

from app.attachments.storage import DiskFileStorage
from app.config import Settings, load_settings
from app.factory import create_app
from app.logs import configure_logging
from app.mail.smtp import SmtpMailer

configure_logging()

settings = load_settings(Settings)
app = create_app(
    settings,
    file_storage=DiskFileStorage(settings.media_directory),
    mailer=SmtpMailer(settings),
)
