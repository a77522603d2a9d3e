"""The editors' names for stored values, and the helpers that templates call."""

from datetime import datetime
from zoneinfo import ZoneInfo

from smultron.catalogue.hours_text import WEEKDAY_NAMES
from smultron.catalogue.rows import WEEKDAY_COLUMNS
from smultron.photos.urls import build_photo_url, build_thumbnail_url
from smultron.places.vocabulary import Category, Tag
from smultron.towns.gazetteer import COUNTIES

CATEGORY_LABELS = {
    Category.FARM_SHOP: "Farm shop",
    Category.SECOND_HAND: "Second-hand",
    Category.FIKA: "Fika",
    Category.NATURE_RESERVE: "Nature reserve",
    Category.VILLAGE: "Village",
    Category.OTHER: "Sight",
}
TAG_LABELS = {Tag.DOG: "Dog", Tag.KIDS: "Kids", Tag.BUDGET: "Budget", Tag.RAIN: "Rain"}
TAG_RULES = {
    Tag.DOG: "Dogs are generally allowed",
    Tag.KIDS: "No long or exposed walk",
    Tag.BUDGET: "Free, or second-hand",
    Tag.RAIN: "Mainly indoors",
}
LANGUAGE_LABELS = {"en": "English", "nl": "Dutch", "de": "German", "sv": "Swedish", "da": "Danish"}
REPORT_REASON_LABELS = {
    "offensive": "Offensive",
    "spam": "Spam",
    "off_topic": "Off topic",
    "personal_data": "Personal data",
}


def format_timestamp(timestamp: datetime) -> str:
    local_time = timestamp.astimezone(ZoneInfo("Europe/Stockholm"))
    return f"{local_time.day} {local_time:%b %Y, %H:%M}"


def format_count(count: int, noun: str) -> str:
    return f"{count:,} {noun}{'' if count == 1 else 's'}"


TEMPLATE_GLOBALS = {
    "category_labels": CATEGORY_LABELS,
    "tag_labels": TAG_LABELS,
    "tag_rules": TAG_RULES,
    "language_labels": LANGUAGE_LABELS,
    "report_reason_labels": REPORT_REASON_LABELS,
    "weekday_labels": dict(zip(WEEKDAY_COLUMNS, WEEKDAY_NAMES, strict=True)),
    "counties": sorted(COUNTIES.values()),
    "build_photo_url": build_photo_url,
    "build_thumbnail_url": build_thumbnail_url,
    "format_timestamp": format_timestamp,
    "format_count": format_count,
}
