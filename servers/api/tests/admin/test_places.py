import re
from datetime import date

import pytest

from smultron.admin import place_form
from smultron.places.hours import ALWAYS_OPEN
from tests.places.factories import create_photo, create_place

MARKUP = '"><script>alert(1)</script>'
NEW_PLACE = {"name": "Café Åsa", "category": "fika", "lat": "56,88", "lon": "16,66"}
CLOSED_HOURS = ALWAYS_OPEN.model_dump(mode="json") | {"weekly": [[]] * 7}


async def list_ids(console, **params):
    page = await console.get("/admin/", params=params)
    return re.findall(r'class="place-link" href="[^"]*/([^"]+)"', page.text)


async def open_form(db_session, place_id):
    cells = place_form.build_form_cells(await place_form.find_place(db_session, place_id))
    await db_session.commit()
    return cells | {place_form.INITIAL_PREFIX + name: text for name, text in cells.items()}


async def fetch_places(client):
    return (await client.get("/places")).json()["places"]


async def test_search_ignores_diacritics_and_covers_the_town(console, db_session):
    await create_place(db_session, "match", name="Gårdsbutik", town="Växjö")
    await create_place(db_session, "other", name="Gårdsbutik", town="Kalmar")

    assert await list_ids(console, q="butik vaxjo") == ["match"]


@pytest.mark.parametrize(
    ("params", "columns"),
    [
        ({"category": "fika"}, {"category": "fika"}),
        ({"county": "Skåne"}, {"county": "Skåne"}),
        ({"filter": "untranslated"}, {"tip_da": None}),
        ({"filter": "unknown_hours"}, {"hours": None}),
        ({"filter": "stale_hours"}, {"hours": CLOSED_HOURS, "hours_checked_at": date(2020, 1, 1)}),
        ({"filter": "stale_hours"}, {"hours": CLOSED_HOURS}),
        ({"filter": "no_photograph"}, {"photo_names": ["drawing"]}),
        ({"filter": "archived"}, {"is_archived": True}),
    ],
)
async def test_filters_the_list(console, db_session, params, columns):
    await create_photo(db_session, "photograph")
    await create_photo(db_session, "drawing", is_illustration=True)
    complete_columns = {
        "hours": ALWAYS_OPEN.model_dump(mode="json"),
        "photo_names": ["photograph", "drawing"],
        **{name: "Text" for name in place_form.FORM_COLUMNS if name.startswith(("tip", "desc"))},
    }
    await create_place(db_session, "complete", **complete_columns)
    await create_place(db_session, "match", **(complete_columns | columns))

    assert await list_ids(console, **params) == ["match"]


async def test_a_page_past_the_end_shows_the_last_page(console, db_session):
    for index in range(51):
        await create_place(db_session, f"p{index:02}")

    assert await list_ids(console, page=9) == ["p50"]


async def test_a_new_place_gets_an_unused_id_from_its_name(console, client, db_session):
    await create_place(db_session, "cafe-asa")

    await console.post("/admin/new-place", data=NEW_PLACE)

    assert [place["id"] for place in await fetch_places(client)] == ["cafe-asa", "cafe-asa-2"]


async def test_edited_hours_reach_the_app(console, client, db_session):
    await create_place(db_session, "farm")
    form = await open_form(db_session, "farm")

    await console.post("/admin/places/farm", data=form | {"hours_fri": "10–16"})

    [place] = await fetch_places(client)
    assert place["hours"]["weekly"][4] == [{"open": "10:00", "close": "16:00"}]


async def test_unticked_checkboxes_clear_their_values(console, client, db_session):
    await create_place(db_session, "farm", tags=["dog"], is_gem=True)
    form = await open_form(db_session, "farm")
    del form["tags"], form["is_gem"]

    await console.post("/admin/places/farm", data=form)

    [place] = await fetch_places(client)
    assert (place["tags"], place["isGem"]) == ([], False)


async def test_two_editors_changing_different_fields_keep_both(console, client, db_session):
    await create_place(db_session, "farm")
    form = await open_form(db_session, "farm")

    await console.post("/admin/places/farm", data=form | {"tip_en": "First"})
    await console.post("/admin/places/farm", data=form | {"tip_sv": "Second"})

    assert (await fetch_places(client))[0]["tip"] == {"en": "First", "sv": "Second"}


async def test_an_invalid_form_keeps_the_typed_text_and_names_the_error(console):
    form = NEW_PLACE | {"tip_en": "Typed with care", "hours_mon": "10-4"}

    response = await console.post("/admin/new-place", data=form)

    assert "Typed with care" in response.text
    assert "“10-4” is ambiguous" in response.text


@pytest.mark.parametrize(("action", "was_archived"), [("archive", False), ("restore", True)])
async def test_archives_and_restores(console, client, db_session, action, was_archived):
    await create_place(db_session, "farm", is_archived=was_archived)

    await console.post(f"/admin/places/farm/{action}")

    assert len(await fetch_places(client)) == (1 if was_archived else 0)


@pytest.mark.parametrize("path", ["", "places/farm", "places/farm/photos"])
async def test_markup_in_a_place_name_shows_as_text(console, db_session, path):
    await create_place(db_session, "farm", name=MARKUP)

    page = (await console.get(f"/admin/{path}")).text

    assert "&lt;script&gt;" in page
    assert MARKUP not in page


@pytest.mark.parametrize(
    ("path", "expected_status"),
    [("places/unknown", 404), ("places/%00", 404), ("?page=x", 400), ("?county=%00", 400)],
)
async def test_a_bad_link_shows_an_error_page(console, path, expected_status):
    response = await console.get(f"/admin/{path}")

    assert (response.status_code, "Back to places" in response.text) == (expected_status, True)
