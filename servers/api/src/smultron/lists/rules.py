"""The limits of lists, and the rules for their names."""

import unicodedata
from collections.abc import Set
from itertools import count

MAX_NAME_LENGTH = 60
MAX_PLACES_PER_LIST = 50
MAX_LISTS_PER_USER = 100
MAX_VISIT_MINUTES = 24 * 60


def normalize_name(name: str) -> str:
    return unicodedata.normalize("NFC", name.strip())


def is_valid_name(name: str) -> bool:
    has_control_character = any(unicodedata.category(character) == "Cc" for character in name)
    return 1 <= len(name) <= MAX_NAME_LENGTH and not has_control_character


def get_name_key(name: str) -> str:
    """Return the form in which two names are compared."""
    return unicodedata.normalize("NFC", normalize_name(name).casefold())


def choose_unique_name(name: str, taken_keys: Set[str]) -> str:
    """Return `name`, with the first free suffix from " (2)" upwards if its key is taken."""
    suffixes = (f" ({number})" for number in count(2))
    unique_name = name
    while get_name_key(unique_name) in taken_keys:
        suffix = next(suffixes)
        unique_name = name[: MAX_NAME_LENGTH - len(suffix)].rstrip() + suffix
    return unique_name
