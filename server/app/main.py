"""The production entry point: `uvicorn app.main:app`."""

import logging

from app.attachments.storage import DiskFileStorage
from app.config import Settings, load_settings
from app.factory import create_app
from app.mail.smtp import SmtpMailer

logging.basicConfig(format="%(asctime)s %(levelname)s %(name)s: %(message)s")

settings = load_settings(Settings)
app = create_app(
    settings,
    file_storage=DiskFileStorage(settings.media_directory),
    mailer=SmtpMailer(settings),
)
