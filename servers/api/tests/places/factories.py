from smultron.photos.models import Photo
from smultron.places.models import Place, PlacePhoto


async def create_place(db_session, id="test-place", photo_names=(), **columns):
    """Commit a place, by default a farm shop near Borgholm."""
    defaults = {
        "name": "Gårdsbutik",
        "category": "farm_shop",
        "lat": 56.8793,
        "lon": 16.6563,
        "town": "Borgholm",
    }
    links = [PlacePhoto(photo_name=name, position=index) for index, name in enumerate(photo_names)]
    place = Place(id=id, photo_links=links, **(defaults | columns))
    db_session.add(place)
    await db_session.commit()
    return place


async def create_photo(db_session, name="red-barn", **columns):
    """Commit a photo's row. No file is written."""
    defaults = {"content_hash": "0" * 32, "width": 1200, "height": 800, "is_illustration": False}
    photo = Photo(name=name, **(defaults | columns))
    db_session.add(photo)
    await db_session.commit()
    return photo
