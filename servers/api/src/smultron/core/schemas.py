"""The base class and field types of the API's schemas."""

import re
from typing import Annotated, Literal

from pydantic import AfterValidator, BaseModel, ConfigDict
from pydantic.alias_generators import to_camel

Language = Literal["nl", "en", "de", "sv", "da"]
DEFAULT_LANGUAGE: Language = "en"

UNSTORABLE_CHARACTER = re.compile("[\x00\ud800-\udfff]")


def reject_unstorable_characters(text: str) -> str:
    if match := UNSTORABLE_CHARACTER.search(text):
        raise ValueError(f"character U+{ord(match[0]):04X} at index {match.start()} is not allowed")
    return text


# PostgreSQL stores neither NUL nor a lone surrogate. Use this type for all text from a client.
SafeText = Annotated[str, AfterValidator(reject_unstorable_characters)]


class ApiModel(BaseModel):
    """A schema whose fields are snake_case in Python and camelCase in JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
    )
