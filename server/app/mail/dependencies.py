from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection

from app.mail.mailer import Mailer


async def get_mailer(connection: HTTPConnection) -> Mailer:
    mailer: Mailer = connection.app.state.mailer
    return mailer


MailerDep = Annotated[Mailer, Depends(get_mailer)]
