"""What visitors read of tours."""

from uuid import UUID

from sqlalchemy import select

from muras.content.visibility import IS_PUBLIC_TOUR
from muras.errors import NotFoundError
from muras.reader import Reader
from muras.tours import schemas
from muras.tours.models import Tour
from muras.venues.models import Venue

SELECT_PUBLIC_TOURS = (
    select(Tour.id, Tour.venue_id, Venue.name.label("venue_name"), Tour.scenes)
    .join_from(Tour, Venue)
    .where(IS_PUBLIC_TOUR)
)


async def fetch_tour(reader: Reader, tour_id: UUID) -> schemas.Tour:
    row = (await reader.execute(SELECT_PUBLIC_TOURS.where(Tour.id == tour_id))).first()
    if row is None:
        raise NotFoundError("tour", tour_id)
    return schemas.Tour.model_validate(row._asdict())
