"""The texts of mails and pages, read from `smultron/locales/<language>.toml`."""

import tomllib
from functools import cache
from importlib.resources import files
from typing import Any

from smultron.core.schemas import Language


@cache
def load_texts(language: Language) -> dict[str, Any]:
    path = files("smultron") / "locales" / f"{language}.toml"
    return tomllib.loads(path.read_text(encoding="utf-8"))
