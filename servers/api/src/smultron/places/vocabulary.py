"""The closed sets of values that describe a place."""

from enum import StrEnum
from typing import Final

TEXT_LANGUAGES: Final = ("en", "nl", "de", "sv", "da")


class Category(StrEnum):
    FARM_SHOP = "farm_shop"
    SECOND_HAND = "second_hand"
    FIKA = "fika"
    NATURE_RESERVE = "nature_reserve"
    VILLAGE = "village"
    OTHER = "other"


class Tag(StrEnum):
    DOG = "dog"
    KIDS = "kids"
    BUDGET = "budget"
    RAIN = "rain"
