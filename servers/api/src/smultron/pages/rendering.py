"""Renders the public web pages in the visitor's language and theme."""

from dataclasses import dataclass
from pathlib import Path
from typing import Annotated, get_args

from fastapi import Depends, Request
from fastapi.responses import HTMLResponse
from jinja2 import Environment, PackageLoader, StrictUndefined

from smultron.core.schemas import DEFAULT_LANGUAGE, Language
from smultron.core.settings import get_settings
from smultron.core.translations import load_texts

STATIC_DIRECTORY = Path(__file__).parent / "static"
LANGUAGES: dict[str, Language] = {language: language for language in get_args(Language)}

templates = Environment(
    loader=PackageLoader("smultron.pages"), autoescape=True, undefined=StrictUndefined
)


@dataclass(frozen=True)
class PageRenderer:
    language: Language
    # The app's web view passes its theme. A browser passes none and follows the system.
    theme: str | None

    def render(self, template_name: str, status_code: int = 200, **context: object) -> HTMLResponse:
        html = templates.get_template(template_name).render(
            language=self.language,
            language_names={code: load_texts(code)["common"]["language"] for code in LANGUAGES},
            theme=self.theme,
            texts=load_texts(self.language),
            settings=get_settings(),
            **context,
        )
        return HTMLResponse(html, status_code, _build_headers())


async def create_page_renderer(
    request: Request, lang: str = "", theme: str | None = None
) -> PageRenderer:
    return PageRenderer(
        language=choose_language(f"{lang},{request.headers.get('Accept-Language', '')}"),
        theme=theme if theme in ("light", "dark") else None,
    )


Page = Annotated[PageRenderer, Depends(create_page_renderer)]


def choose_language(preferences: str) -> Language:
    """Return the first supported language of a list such as `fr,sv-SE;q=0.8`."""
    codes = (
        tag.partition(";")[0].partition("-")[0].strip().lower() for tag in preferences.split(",")
    )
    return next((LANGUAGES[code] for code in codes if code in LANGUAGES), DEFAULT_LANGUAGE)


def _build_headers() -> dict[str, str]:
    frame_ancestors = " ".join(["'self'", *get_settings().cors_origins])
    return {
        "Content-Security-Policy": (
            "default-src 'none'; img-src 'self'; style-src 'self'; font-src 'self'; "
            f"form-action 'self'; base-uri 'none'; frame-ancestors {frame_ancestors}"
        ),
        # Some of these pages have a link code in their URL.
        "Cache-Control": "no-store",
        "Referrer-Policy": "no-referrer",
        "X-Content-Type-Options": "nosniff",
    }
