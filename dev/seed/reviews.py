"""Adds model-written sample reviews under fictional accounts that have no password."""

import random
from datetime import UTC, datetime, timedelta

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from smultron.accounts.models import User
from smultron.core.database import run_with_session
from smultron.places.models import Place
from smultron.reviews.models import Review

AUTHOR_ROLES = [
    "Camper", "Birder", "Paddler", "Rambler", "Motorist", "Sailor", "Forager", "Angler",
    "Collector", "Baker", "Swimmer", "Painter", "Gardener", "Skier", "Runner", "Picnicker",
    "Backpacker", "Dog Owner", "Photographer", "Day Tripper", "Biker", "Caravanner", "Climber",
    "Stargazer",
]  # fmt: skip

MIN_REVIEWED_POPULARITY = 55
# From this popularity, a place has more than one page of reviews.
MIN_PAGED_POPULARITY = 92

GENERAL_SAMPLES = [
    (5, "We meant to stay twenty minutes and left two hours later."),
    (5, "The best stop of our trip. Come early and you have it almost to yourself."),
    (4, "Worth the detour, although the last stretch of road is slow."),
    (3, "Nice enough, but busy on the day we came."),
    (5, "Ein echter Glücksfund. Wir kommen nächsten Sommer wieder."),
    (4, "Fijne tussenstop, ook met kinderen."),
    (5, "Ett riktigt smultronställe!"),
    (4, "Hyggeligt sted, som vi gerne kører forbi igen."),
]
SAMPLES_BY_CATEGORY = {
    "farm_shop": [
        (5, "Bring a cool bag. We bought far more than we had planned."),
        (4, "A good place to stock up before a week in a cabin."),
    ],
    "second_hand": [
        (5, "Left with a box of coffee cups and no room in the boot."),
        (4, "Take your time: the good things are on the lower shelves."),
    ],
    "fika": [
        (5, "Exactly the break we needed after three hours of driving."),
        (4, "Good coffee, and nobody hurried us."),
    ],
    "nature_reserve": [
        (5, "Quiet and beautiful in the evening light. Wear proper shoes."),
        (4, "A lovely walk. Bring your own lunch and something against mosquitoes."),
    ],
    "village": [
        (5, "Park at the edge and wander. Every corner is a postcard."),
        (4, "Charming in the morning, before the day trippers arrive."),
    ],
    "other": [
        (5, "More impressive than in the pictures."),
        (4, "A short stop that the whole car enjoyed."),
    ],
}
RATING_ONLY_SAMPLES = [(5, ""), (5, ""), (4, "")] * 5


def build_reviews(place: Place, authors: list[User]) -> list[Review]:
    generator = random.Random(place.id)
    text_samples = SAMPLES_BY_CATEGORY[place.category] + GENERAL_SAMPLES
    generator.shuffle(text_samples)
    is_paged = place.popularity >= MIN_PAGED_POPULARITY
    review_count = len(authors) if is_paged else generator.randint(1, place.popularity // 7)

    reviews = []
    created_at = datetime.now(UTC)
    for author, (rating, text) in zip(
        generator.sample(authors, review_count), text_samples + RATING_ONLY_SAMPLES, strict=False
    ):
        created_at -= timedelta(hours=generator.randint(24, 900))
        reviews.append(
            Review(
                place_id=place.id,
                user_id=author.id,
                rating=rating,
                text=text,
                created_at=created_at,
                updated_at=created_at,
            )
        )
    return reviews


async def seed_reviews(db_session: AsyncSession) -> None:
    authors = [
        User(email=f"sample-author-{index}@example.com", display_name=f"Test {role}")
        for index, role in enumerate(AUTHOR_ROLES)
    ]
    if await db_session.scalar(select(User.id).where(User.email == authors[0].email)):
        return

    db_session.add_all(authors)
    await db_session.flush()

    places = await db_session.scalars(
        select(Place).where(Place.popularity >= MIN_REVIEWED_POPULARITY)
    )
    for place in places.all():
        db_session.add_all(build_reviews(place, authors))


if __name__ == "__main__":
    run_with_session(seed_reviews)
