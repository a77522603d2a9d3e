"""The files through which iOS and Android let the app open this server's links."""

from fastapi import APIRouter

from smultron.core.errors import build_http_error
from smultron.core.settings import get_settings

APP_PATHS = ("/auth/open", "/p/*")

router = APIRouter(prefix="/.well-known")


@router.get("/apple-app-site-association")
async def get_apple_app_site_association() -> dict[str, object]:
    app_ids = get_settings().ios_app_ids
    if not app_ids:
        raise build_http_error(404, "SMULTRON_IOS_APP_IDS is not set.")

    components = [{"/": path} for path in APP_PATHS]
    return {
        "applinks": {"details": [{"appIDs": app_ids, "components": components}]},
        # Lets a password manager offer this domain's passwords in the app.
        "webcredentials": {"apps": app_ids},
    }


@router.get("/assetlinks.json")
async def get_android_asset_links() -> list[dict[str, object]]:
    settings = get_settings()
    if not (settings.android_package_name and settings.android_certificate_fingerprints):
        raise build_http_error(
            404,
            "SMULTRON_ANDROID_PACKAGE_NAME or SMULTRON_ANDROID_CERTIFICATE_FINGERPRINTS is unset.",
        )

    return [
        {
            "relation": [
                "delegate_permission/common.handle_all_urls",
                "delegate_permission/common.get_login_creds",
            ],
            "target": {
                "namespace": "android_app",
                "package_name": settings.android_package_name,
                "sha256_cert_fingerprints": [
                    fingerprint.upper() for fingerprint in settings.android_certificate_fingerprints
                ],
            },
        }
    ]
