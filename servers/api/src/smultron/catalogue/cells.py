"""Parsers for single cells. Each raises `ValueError` with a message written for an editor."""

import re
import unicodedata
from datetime import date

from pydantic import HttpUrl, ValidationError

from smultron.catalogue.dates import parse_date
from smultron.photos.models import MAX_PHOTO_NAME_LENGTH
from smultron.places.models import MAX_PHOTOS_PER_PLACE, MAX_PLACE_ID_LENGTH
from smultron.places.vocabulary import Category, Tag

MAX_CELL_LENGTH = 10_000
MAX_LINE_LENGTH = 120
MAX_PARAGRAPH_LENGTH = 1000
# About a centimetre; spreadsheet programs do not preserve every digit of a float.
COORDINATE_DECIMALS = 7

_CONTROL_CHARACTER = re.compile(r"[\x00-\x08\x0b\x0c\x0e-\x1f\x7f-\x9f\ud800-\udfff\ufffd-\uffff]")
_SLUG = re.compile(r"[a-z0-9][a-z0-9-]*")
_DEGREES = re.compile(r"(\+?[0-9]{1,3}(?:[.,][0-9]+)?) ?°? ?[NE]?")
_WHOLE_NUMBER = re.compile(r"\+?([0-9]{1,3})(?:[.,]0{1,2})?")
_TRUE_SPELLINGS = {"yes", "y", "true", "1", "x", "ja", "sant", "waar", "wahr", "sand"}
_FALSE_SPELLINGS = {"", "no", "n", "false", "0", "nej", "nee", "nein", "falskt", "onwaar", "falsch"}


def clean_cell(text: str) -> str:
    """Applies to every cell before its own parser."""
    if len(text) > MAX_CELL_LENGTH:
        raise ValueError(f"The text is longer than {MAX_CELL_LENGTH} characters.")
    if match := _CONTROL_CHARACTER.search(text):
        raise ValueError(f"The text contains an unreadable character (U+{ord(match[0]):04X}).")
    return unicodedata.normalize("NFC", re.sub(r"\r\n?", "\n", text)).strip()


def split_list(text: str) -> list[str]:
    return re.findall(r"[^\s,;|/]+", text)


def parse_place_id(text: str) -> str:
    return _parse_slug(_require_text(text), MAX_PLACE_ID_LENGTH)


def parse_photo_name(text: str) -> str:
    return _parse_slug(text, MAX_PHOTO_NAME_LENGTH)


def parse_required_line(text: str) -> str:
    return _limit_length(" ".join(_require_text(text).split()), MAX_LINE_LENGTH)


def parse_optional_line(text: str) -> str | None:
    return parse_required_line(text) if text else None


def parse_paragraph(text: str) -> str | None:
    return _limit_length(text, MAX_PARAGRAPH_LENGTH) or None


def parse_category(text: str) -> Category:
    value = re.sub(r"[\s-]+", "_", _require_text(text).lower())
    try:
        return Category(value)
    except ValueError:
        raise ValueError(f"Choose one of {', '.join(Category)} instead of “{text}”.") from None


def parse_tags(text: str) -> list[Tag]:
    names = split_list(text.lower())
    if unknown_names := [name for name in names if name not in list(Tag)]:
        raise ValueError(f"“{unknown_names[0]}” is not a tag. Use {', '.join(Tag)}.")
    return [tag for tag in Tag if tag in names]


def parse_degrees(text: str) -> float:
    match = _DEGREES.fullmatch(_require_text(text))
    if match is None:
        raise ValueError(f"“{text}” is not a coordinate in Sweden. Write it like 56.8793.")
    return round(float(match[1].replace(",", ".")), COORDINATE_DECIMALS)


def parse_optional_degrees(text: str) -> float | None:
    return parse_degrees(text) if text else None


def parse_popularity(text: str) -> int:
    match = _WHOLE_NUMBER.fullmatch(text or "0")
    if match is None or int(match[1]) > 100:
        raise ValueError(f"“{text}” is not a whole number from 0 to 100.")
    return int(match[1])


def parse_boolean(text: str) -> bool:
    if text.lower() not in _TRUE_SPELLINGS | _FALSE_SPELLINGS:
        raise ValueError(f"Write yes or no instead of “{text}”.")
    return text.lower() in _TRUE_SPELLINGS


def parse_optional_date(text: str) -> date | None:
    return parse_date(text) if text else None


def parse_website(text: str) -> str | None:
    if not text:
        return None
    url = text if "://" in text else f"https://{text}"
    message = f"“{text}” is not a web address. Write it like https://example.se."
    try:
        parsed_url = HttpUrl(url)
    except ValidationError:
        raise ValueError(message) from None
    if "." not in (parsed_url.host or "") or parsed_url.username or re.search(r"\s", url):
        raise ValueError(message)
    return url


def parse_photo_names(text: str) -> list[str]:
    names = [parse_photo_name(name) for name in split_list(text)]
    if len(names) > MAX_PHOTOS_PER_PLACE:
        raise ValueError(f"A place has at most {MAX_PHOTOS_PER_PLACE} photos.")
    return list(dict.fromkeys(names))


def _require_text(text: str) -> str:
    if not text:
        raise ValueError("This cannot be empty.")
    return text


def _limit_length(text: str, max_length: int) -> str:
    if len(text) > max_length:
        raise ValueError(f"The text has {len(text)} characters; the limit is {max_length}.")
    return text


def _parse_slug(text: str, max_length: int) -> str:
    if not _SLUG.fullmatch(text):
        raise ValueError(f"“{text}” may contain only lower-case a-z, digits and hyphens.")
    return _limit_length(text, max_length)
