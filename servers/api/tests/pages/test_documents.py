from typing import get_args

import pytest

from smultron.core.schemas import Language
from smultron.core.translations import load_texts


@pytest.mark.parametrize("language", get_args(Language))
@pytest.mark.parametrize(
    ("path", "key"), [("/privacy", "privacy"), ("/review-rules", "review_rules")]
)
async def test_a_document_has_its_title_and_the_operator(anonymous_client, path, key, language):
    page = await anonymous_client.get(path, params={"lang": language})

    assert f"<h1>{load_texts(language)[key]['title']}</h1>" in page.text
    assert "Example Operator" in page.text


@pytest.mark.parametrize(
    ("query", "header", "expected"),
    [("da", "sv", "da"), ("", "fr-FR, sv-SE;q=0.8, en;q=0.5", "sv"), ("fr", "fi", "en")],
)
async def test_uses_the_query_then_the_browser_then_english(
    anonymous_client, query, header, expected
):
    page = await anonymous_client.get(f"/privacy?lang={query}", headers={"Accept-Language": header})

    assert f'<html lang="{expected}">' in page.text


async def test_follows_the_apps_theme(anonymous_client):
    assert 'data-theme="dark"' in (await anonymous_client.get("/privacy?theme=dark")).text


async def test_the_policy_states_the_backup_retention(anonymous_client, override_settings):
    override_settings(backup_retention_days=14)

    assert "erased within 14 days" in (await anonymous_client.get("/privacy")).text
