"""The files with which iOS and Android verify that the app may open the portal's links."""

from fastapi import APIRouter

from app.core.dependencies import SettingsDep
from app.core.errors import ApiError, ErrorCode
from app.portal.rendering import APP_PATH_PREFIXES

router = APIRouter(prefix="/.well-known", include_in_schema=False)


@router.get("/apple-app-site-association")
async def get_apple_association(settings: SettingsDep) -> dict[str, object]:
    if settings.ios_app_id is None:
        raise ApiError(ErrorCode.NOT_FOUND, "IOS_APP_ID is not set")
    components = [{"/": f"{prefix}*"} for prefix in APP_PATH_PREFIXES]
    return {"applinks": {"details": [{"appIDs": [settings.ios_app_id], "components": components}]}}


@router.get("/assetlinks.json")
async def get_android_association(settings: SettingsDep) -> list[dict[str, object]]:
    if settings.android_package_name is None or not settings.android_certificate_fingerprints:
        message = "ANDROID_PACKAGE_NAME or ANDROID_CERTIFICATE_FINGERPRINTS is not set"
        raise ApiError(ErrorCode.NOT_FOUND, message)
    target = {
        "namespace": "android_app",
        "package_name": settings.android_package_name,
        "sha256_cert_fingerprints": settings.android_certificate_fingerprints,
    }
    return [{"relation": ["delegate_permission/common.handle_all_urls"], "target": target}]
