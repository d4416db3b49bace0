"""The development server: the API, an SMTP catcher and its inbox page."""

import asyncio
import signal
import socket
import sys
from argparse import ArgumentParser, Namespace
from contextlib import ExitStack
from types import FrameType

import uvicorn
from fastapi.middleware.cors import CORSMiddleware
from starlette.types import ASGIApp

from app.core.config import Settings
from app.factory import create_app
from app.mail.smtp import SmtpMailer
from app.storage.file_storage import DiskFileStorage
from dev.databases import DatabaseSetupError
from dev.demo_data.users import LUCA, MARCO
from dev.inbox import serve_inbox
from dev.seeding import seed_database_if_empty
from dev.settings import prepare_persistent_settings, prepare_temporary_settings
from dev.smtp_catcher import LOOPBACK_HOST, SmtpCatcher, print_email

# A phone on the same network must reach the API.
ALL_INTERFACES = "0.0.0.0"
SHUTDOWN_SIGNALS = (signal.SIGINT, signal.SIGTERM)
SHUTDOWN_TIMEOUT_SECONDS = 2
MAX_FRAME_BYTES = 4096


def parse_arguments() -> Namespace:
    parser = ArgumentParser(prog="python -m dev", description=__doc__)
    parser.add_argument("--api-port", type=int, default=8000)
    parser.add_argument("--smtp-port", type=int, default=1025)
    parser.add_argument("--inbox-port", type=int, default=8025)
    parser.add_argument(
        "--temporary",
        action="store_true",
        help="listen on loopback, with an empty database and media directory removed on exit",
    )
    return parser.parse_args()


def create_dev_app(settings: Settings) -> ASGIApp:
    file_storage = DiskFileStorage(settings.media_directory)
    app = create_app(settings, file_storage=file_storage, mailer=SmtpMailer(settings))
    # The browser preview is served from another origin.
    return CORSMiddleware(
        app, allow_origins=["*"], allow_methods=["*"], allow_headers=["*"], expose_headers=["*"]
    )


def run_dev_server(arguments: Namespace) -> None:
    with ExitStack() as stack:
        api_host = LOOPBACK_HOST if arguments.temporary else ALL_INTERFACES
        api_socket = stack.enter_context(socket.create_server((api_host, arguments.api_port)))
        catcher = stack.enter_context(SmtpCatcher(arguments.smtp_port, on_email=print_email))
        stack.enter_context(serve_inbox(catcher, arguments.inbox_port))

        if arguments.temporary:
            settings = stack.enter_context(
                prepare_temporary_settings(arguments.api_port, arguments.smtp_port)
            )
        else:
            settings = prepare_persistent_settings(arguments.api_port, arguments.smtp_port)
            asyncio.run(seed_database_if_empty(settings))
            print(f"Demo accounts: {MARCO.email} (provider), {LUCA.email} (customer)")

        print(f"API: http://localhost:{arguments.api_port}")
        print(f"Sign-in codes and emails: http://localhost:{arguments.inbox_port}", flush=True)
        config = uvicorn.Config(
            create_dev_app(settings),
            log_level="warning",
            timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
            ws_max_size=MAX_FRAME_BYTES,
        )
        uvicorn.Server(config).run([api_socket])


def exit_on_signal(_signal_number: int, _frame: FrameType | None) -> None:
    """Unwind the stack. Later signals are ignored so that they cannot interrupt the clean-up."""
    for signal_number in SHUTDOWN_SIGNALS:
        signal.signal(signal_number, signal.SIG_IGN)
    sys.exit(0)


def main() -> None:
    for signal_number in SHUTDOWN_SIGNALS:
        signal.signal(signal_number, exit_on_signal)
    try:
        run_dev_server(parse_arguments())
    except DatabaseSetupError as error:
        sys.exit(str(error))
    except OSError as error:
        sys.exit(f"Cannot start the development server: {error}")


if __name__ == "__main__":
    main()
