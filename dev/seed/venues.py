from sqlalchemy.ext.asyncio import AsyncSession

from dev.seed.content_files import read_items
from dev.seed.images import ImageLoader
from dev.seed.records import add_missing_record
from muras.content.kinds import VENUES
from muras.venues.editor_schemas import VenueCreate


class DemoVenue(VenueCreate):
    slug: str
    images: list[str]


async def add_venues(session: AsyncSession, images: ImageLoader) -> None:
    for venue in read_items("venues/*.json", list[DemoVenue]):
        photo_keys = await images.add_photos(venue.images)
        data = VenueCreate.model_validate({**venue.model_dump(), "photoKeys": photo_keys})
        await add_missing_record(session, VENUES, venue.slug, data)
