"""What visitors read of venues."""

from uuid import UUID

from sqlalchemy import bindparam, select

from muras.content.visibility import IS_PUBLIC_TOUR, IS_PUBLIC_VENUE
from muras.errors import NotFoundError
from muras.json_queries import JsonQuery, select_as_json
from muras.reader import Reader
from muras.tours.models import Tour
from muras.venues import schemas
from muras.venues.models import Venue

SELECT_TOUR_ID = select(Tour.id).where(Tour.venue_id == Venue.id, IS_PUBLIC_TOUR).correlate(Venue)
HAS_TOUR = SELECT_TOUR_ID.exists()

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
    HAS_TOUR.label("has_tour"),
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

VENUE_QUERY = JsonQuery(
    select_as_json(SELECT_PUBLIC_VENUES.where(Venue.id == bindparam("venue_id"))), schemas.Venue
)


async def fetch_venue(reader: Reader, venue_id: UUID) -> schemas.Venue:
    venue = await VENUE_QUERY.fetch(reader, {"venue_id": venue_id})
    if venue is None:
        raise NotFoundError("venue", venue_id)
    return venue
