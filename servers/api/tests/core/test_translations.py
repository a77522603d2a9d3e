import re

import pytest

from smultron.core.translations import load_texts


def extract_placeholders(texts):
    """Return the structure of `texts` with each string replaced by its placeholders."""
    if isinstance(texts, dict):
        return {key: extract_placeholders(value) for key, value in texts.items()}
    if isinstance(texts, list):
        return [extract_placeholders(item) for item in texts]
    return sorted(re.findall(r"{\w+}", texts))


@pytest.mark.parametrize("language", ["nl", "de", "sv", "da"])
def test_has_the_keys_and_placeholders_of_english(language):
    assert extract_placeholders(load_texts(language)) == extract_placeholders(load_texts("en"))
