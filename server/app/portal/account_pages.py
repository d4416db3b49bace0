"""The pages that concern an account, not a project."""

from typing import Annotated

from fastapi import APIRouter, Form, Response

from app.core.database import SessionDep
from app.links.tokens import InvalidLinkError, authenticate_unsubscribe_token
from app.portal.forms import UnsubscribeForm
from app.portal.rendering import render_message, render_page
from app.portal.visit import Visit, VisitDep
from app.users.schemas import UserUpdate
from app.users.service import update_profile

router = APIRouter()


@router.get("/unsubscribe")
async def show_subscription(session: SessionDep, visit: VisitDep) -> Response:
    try:
        user = await authenticate_unsubscribe_token(session, visit.settings, visit.token)
    except InvalidLinkError:
        return _render_invalid_link(visit)
    section = "subscribed" if user.notifications_enabled else "unsubscribed"
    return render_page(visit, "unsubscribe", user.language, section=section)


@router.post("/unsubscribe")
async def submit_subscription_form(
    session: SessionDep, visit: VisitDep, form: Annotated[UnsubscribeForm, Form()]
) -> Response:
    try:
        user = await authenticate_unsubscribe_token(session, visit.settings, visit.token)
    except InvalidLinkError:
        return _render_invalid_link(visit)
    is_resubscribed = form.action == "resubscribe"
    await update_profile(session, user, UserUpdate(notifications_enabled=is_resubscribed))
    section = "resubscribed" if is_resubscribed else "unsubscribed"
    # RFC 8058 allows no redirect here.
    return render_page(visit, "unsubscribe", user.language, section=section)


@router.get("/account-deletion")
async def show_account_deletion(visit: VisitDep) -> Response:
    return render_page(
        visit,
        "account_deletion",
        support_email=visit.settings.support_email,
        app_download_url=visit.settings.app_download_url,
    )


def _render_invalid_link(visit: Visit) -> Response:
    return render_message(visit, "invalid_unsubscribe_link", icon="warning", status_code=403)
