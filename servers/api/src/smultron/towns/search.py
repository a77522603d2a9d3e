"""Tolerant search over town names."""

import heapq
import re
import unicodedata
from collections.abc import Iterable, Iterator
from enum import IntEnum, auto

from rapidfuzz import process
from rapidfuzz.distance import OSA

from smultron.towns.gazetteer import GazetteerTown

MAX_RESULT_COUNT = 10
MIN_SUBSTRING_LENGTH = 3
# Shorter queries would match too many exonyms or misspellings by accident.
MIN_LOOSE_QUERY_LENGTH = 4

# Unicode decomposition leaves these letters unchanged.
_LETTER_REPLACEMENTS = str.maketrans({"ø": "o", "æ": "a"})
_COMBINING_MARKS = re.compile("[\u0300-\u036f]")
_TWO_LETTER_SPELLINGS = re.compile(r"(?<=a)[ae]+|(?<=o)e+")
_SEPARATORS = re.compile(r"[\W_]+")


class MatchRank(IntEnum):
    EXACT_SPELLING = auto()
    WHOLE_NAME = auto()
    WHOLE_ALTERNATE_NAME = auto()
    PREFIX = auto()
    ALTERNATE_NAME_PREFIX = auto()
    SUBSTRING = auto()
    MISSPELLED_NAME = auto()
    MISSPELLED_PREFIX = auto()


Match = tuple[MatchRank, int]


def build_search_key(text: str) -> str:
    """Reduce "Växjö", "VAXJO", "Vaexjoe" and "Væxjø" to "vaxjo", and drop spaces and hyphens."""
    decomposed = unicodedata.normalize("NFKD", text).casefold().translate(_LETTER_REPLACEMENTS)
    letters = _SEPARATORS.sub("", _COMBINING_MARKS.sub("", decomposed))
    return _TWO_LETTER_SPELLINGS.sub("", letters)


class TownIndex:
    def __init__(self, towns: Iterable[GazetteerTown]) -> None:
        # A lower index means a larger town, which breaks ties between equal ranks.
        self._towns = sorted(towns, key=lambda town: (-town.population, town.name))
        # The towns' own names come first, so that a key's index below `len(towns)` is a town's.
        names = [(town.name, index) for index, town in enumerate(self._towns)]
        names += [
            (name, index) for index, town in enumerate(self._towns) for name in town.alternate_names
        ]
        self._keys = [build_search_key(name) for name, _ in names]
        self._town_indexes = [town_index for _, town_index in names]

    def search(self, query: str) -> list[GazetteerTown]:
        key = build_search_key(query)
        if not key:
            return []

        matches = list(self._match_spelling(query, key)) or list(self._match_one_typo(key))
        heapq.heapify(matches)
        town_indexes: list[int] = []
        while matches and len(town_indexes) < MAX_RESULT_COUNT:
            _, town_index = heapq.heappop(matches)
            if town_index not in town_indexes:
                town_indexes.append(town_index)
        return [self._towns[town_index] for town_index in town_indexes]

    def _match_spelling(self, query: str, key: str) -> Iterator[Match]:
        spelling = unicodedata.normalize("NFC", query).strip().casefold()
        for key_index in [index for index, name_key in enumerate(self._keys) if key in name_key]:
            if rank := self._rank_match(key_index, key, spelling):
                yield rank, self._town_indexes[key_index]

    def _rank_match(self, key_index: int, key: str, spelling: str) -> MatchRank | None:
        name_key = self._keys[key_index]
        if key_index >= len(self._towns):
            if name_key == key:
                return MatchRank.WHOLE_ALTERNATE_NAME
            is_prefix = len(key) >= MIN_LOOSE_QUERY_LENGTH and name_key.startswith(key)
            return MatchRank.ALTERNATE_NAME_PREFIX if is_prefix else None

        if name_key == key:
            is_exact = self._towns[key_index].name.casefold() == spelling
            return MatchRank.EXACT_SPELLING if is_exact else MatchRank.WHOLE_NAME
        if name_key.startswith(key):
            return MatchRank.PREFIX
        return MatchRank.SUBSTRING if len(key) >= MIN_SUBSTRING_LENGTH else None

    def _match_one_typo(self, key: str) -> Iterator[Match]:
        if len(key) < MIN_LOOSE_QUERY_LENGTH:
            return

        prefixes = [name_key[: len(key)] for name_key in self._keys[: len(self._towns)]]
        for rank, candidates in (
            (MatchRank.MISSPELLED_NAME, self._keys),
            (MatchRank.MISSPELLED_PREFIX, prefixes),
        ):
            results = process.extract(
                key, candidates, scorer=OSA.distance, score_cutoff=1, limit=None
            )
            for _, _, key_index in results:
                yield rank, self._town_indexes[key_index]
