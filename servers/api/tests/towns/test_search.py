import pytest

from smultron.towns.gazetteer import BUNDLED_GAZETTEER_PATH, GazetteerTown, read_gazetteer
from smultron.towns.search import TownIndex

BUNDLED_INDEX = TownIndex(read_gazetteer(BUNDLED_GAZETTEER_PATH))


def search_names(query, index=BUNDLED_INDEX):
    return [town.name for town in index.search(query)]


@pytest.mark.parametrize("query", ["Vaexjoe", "vaxjo", "VÄXJÖ", "Væxjø", "Va\u0308xjo\u0308"])
def test_ignores_case_diacritics_and_transliteration(query):
    assert search_names(query)[0] == "Växjö"


@pytest.mark.parametrize("query", ["Gothenburg", "Gotenburg", "Gøteborg"])
def test_an_exonym_finds_one_town(query):
    assert search_names(query) == ["Göteborg"]


@pytest.mark.parametrize("query", ["stokcholm", "stockhlm", "stockkholm", "stpckh"])
def test_tolerates_one_typo(query):
    assert search_names(query)[0] == "Stockholm"


def test_matches_part_of_a_compound():
    assert "Simrishamn" in search_names("rishamn")


def test_ignores_spaces_and_hyphens():
    assert search_names("upplands-vasby")[0] == "Upplands Väsby"


def test_ranks_a_larger_town_first_for_a_prefix():
    assert search_names("ma")[0] == "Malmö"


def test_ranks_the_exact_spelling_above_a_larger_town():
    index = TownIndex([GazetteerTown("Håbo", 59, 17, "", 9000), GazetteerTown("Habo", 57, 14, "")])

    assert search_names("habo", index) == ["Habo", "Håbo"]


@pytest.mark.parametrize("query", ["zzzzzz", " ", "%", "\x00"])
def test_finds_nothing_for_nonsense(query):
    assert search_names(query) == []


def test_returns_at_most_ten_towns():
    assert len(search_names("s")) == 10


@pytest.mark.parametrize("name", ["Abisko", "Sandhamn", "Byxelkrok", "Grövelsjön", "Kvikkjokk"])
def test_knows_small_destinations(name):
    assert search_names(name)[0] == name


@pytest.mark.parametrize("name", ["Fjällbacka", "Tällberg"])
def test_has_no_misplaced_duplicate(name):
    assert search_names(name).count(name) == 1
