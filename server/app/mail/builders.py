"""The emails that a call sends before it answers. The queued ones are built in `app.emails`."""

from app.core.language import Language
from app.mail.mailer import Email
from app.mail.rendering import EMAIL_TEXTS, render_email
from app.models.user import User


def build_sign_in_code_email(*, to: str, language: Language, code: str, ttl_minutes: int) -> Email:
    text = EMAIL_TEXTS[language]["sign_in_code"]
    return render_email(
        "sign_in_code",
        to=to,
        language=language,
        subject=text["subject"].format(code=code),
        heading=text["heading"],
        code=code,
        ttl_minutes=ttl_minutes,
    )


def build_invite_email(
    *,
    to: str,
    language: Language,
    provider: User,
    project_name: str,
    invite_url: str,
    can_approve: bool,
    has_pending_request: bool,
    app_download_url: str | None,
) -> Email:
    text = EMAIL_TEXTS[language]["invite"]
    features = [text["feature_progress"], text["feature_photos"]]
    if can_approve:
        features.append(text["feature_approval"])
    return render_email(
        "invite",
        to=to,
        language=language,
        subject=text["subject"].format(name=provider.display_name, project=project_name),
        heading=text["heading"].format(name=provider.display_name),
        provider=provider,
        project_name=project_name,
        invite_url=invite_url,
        features=features,
        has_waiting_request=can_approve and has_pending_request,
        app_download_url=app_download_url,
    )
