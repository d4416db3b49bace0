"""The pages that concern an account, not a project."""

from typing import Annotated

from fastapi import APIRouter, Form, Response

from app.core.database import SessionDep
from app.links.tokens import InvalidLinkError, authenticate_unsubscribe_token
from app.portal.forms import UnsubscribeForm
from app.portal.page_request import PageRequest, PageRequestDep
from app.portal.rendering import render_message, render_page
from app.users.schemas import UserUpdate
from app.users.service import update_profile

router = APIRouter()


@router.get("/unsubscribe")
async def show_subscription(session: SessionDep, page_request: PageRequestDep) -> Response:
    try:
        user = await authenticate_unsubscribe_token(
            session, page_request.settings, page_request.token
        )
    except InvalidLinkError:
        return _render_invalid_link(page_request)
    section = "subscribed" if user.notifications_enabled else "unsubscribed"
    return render_page(page_request, "unsubscribe", user.language, section=section)


@router.post("/unsubscribe")
async def submit_subscription_form(
    session: SessionDep, page_request: PageRequestDep, form: Annotated[UnsubscribeForm, Form()]
) -> Response:
    try:
        user = await authenticate_unsubscribe_token(
            session, page_request.settings, page_request.token
        )
    except InvalidLinkError:
        return _render_invalid_link(page_request)
    is_resubscribed = form.action == "resubscribe"
    await update_profile(session, user, UserUpdate(notifications_enabled=is_resubscribed))
    section = "resubscribed" if is_resubscribed else "unsubscribed"
    # RFC 8058 allows no redirect here.
    return render_page(page_request, "unsubscribe", user.language, section=section)


@router.get("/account-deletion")
async def show_account_deletion(page_request: PageRequestDep) -> Response:
    return render_page(
        page_request,
        "account_deletion",
        support_email=page_request.settings.support_email,
        app_download_url=page_request.settings.app_download_url,
    )


def _render_invalid_link(page_request: PageRequest) -> Response:
    return render_message(page_request, "invalid_unsubscribe_link", icon="warning", status_code=403)
