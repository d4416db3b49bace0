"""The production entry point: `uvicorn app.main:app`."""

import gc

from app.core.config import Settings, load_settings
from app.core.logs import configure_logging
from app.factory import create_app
from app.mail.smtp import SmtpMailer
from app.storage.file_storage import DiskFileStorage

configure_logging()

settings = load_settings(Settings)
app = create_app(
    settings,
    file_storage=DiskFileStorage(settings.media_directory),
    mailer=SmtpMailer(settings),
)

# A full garbage collection would otherwise stall the worker to traverse every imported module.
gc.freeze()
# At the default of 700 allocations, collections take 7% of a feed page's time.
gc.set_threshold(10_000)
