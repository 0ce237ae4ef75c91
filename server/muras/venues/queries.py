"""What visitors read of venues."""

from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncConnection

from muras.content.visibility import IS_PUBLIC_TOUR, IS_PUBLIC_VENUE
from muras.errors import NotFoundError
from muras.json_rows import select_as_json
from muras.tours.models import Tour
from muras.venues import schemas
from muras.venues.models import Venue

SELECT_TOUR_ID = select(Tour.id).where(Tour.venue_id == Venue.id, IS_PUBLIC_TOUR).correlate(Venue)

# Named after the fields of `VenueSummary`.
SUMMARY_COLUMNS = (
    Venue.id,
    Venue.name,
    Venue.type,
    Venue.region,
    Venue.lat,
    Venue.lon,
    Venue.photo_keys[1].label("cover_key"),
    Venue.rating_avg,
    Venue.review_count,
    SELECT_TOUR_ID.exists().label("has_tour"),
)

SELECT_PUBLIC_VENUES = select(
    *SUMMARY_COLUMNS,
    Venue.description,
    Venue.address,
    Venue.hours,
    Venue.phone,
    Venue.website,
    Venue.photo_keys,
    SELECT_TOUR_ID.label("tour_id"),
    Venue.status,
    Venue.rating_counts,
    Venue.updated_at,
).where(IS_PUBLIC_VENUE)

SELECT_VENUE_JSON = select_as_json(SELECT_PUBLIC_VENUES.where(Venue.id == bindparam("venue_id")))


async def fetch_venue(connection: AsyncConnection, venue_id: UUID) -> schemas.Venue:
    venue_json = await connection.scalar(SELECT_VENUE_JSON, {"venue_id": venue_id})
    if venue_json is None:
        raise NotFoundError("venue", venue_id)
    return schemas.Venue.model_validate_json(venue_json)
