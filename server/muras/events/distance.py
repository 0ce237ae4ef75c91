"""The great-circle distance from the parameters `lat` and `lon` to a venue, in SQL."""

import math

from sqlalchemy import ColumnElement, Double, and_, any_, bindparam, func, literal_column, select

from muras.events.models import Event
from muras.venues.models import Venue

EARTH_RADIUS_KM = 6371.0088

LAT = bindparam("lat", type_=Double)
LON = bindparam("lon", type_=Double)


def build_haversine(degrees: ColumnElement[float]) -> ColumnElement[float]:
    return func.power(func.sind(degrees * 0.5), 2, type_=Double)


HAVERSINE = build_haversine(Venue.lat - LAT) + (
    func.cosd(LAT) * func.cosd(Venue.lat) * build_haversine(Venue.lon - LON)
)
# Rounding can push the haversine of an antipode above 1, where asin is undefined.
DISTANCE_KM = func.asin(func.sqrt(func.least(HAVERSINE, 1)), type_=Double) * (2 * EARTH_RADIUS_KM)

SELECT_VENUE_IDS_IN_BOX = (
    select(Venue.id)
    .where(
        Venue.lat.between(bindparam("min_lat"), bindparam("max_lat")),
        Venue.lon.between(bindparam("min_lon"), bindparam("max_lon")),
    )
    .correlate(None)
)

IS_WITHIN_RADIUS = bindparam("radius_km", type_=Double) >= DISTANCE_KM

MAX_VENUE_LOOKUPS = 100
FIRST_VENUES_IN_BOX = SELECT_VENUE_IDS_IN_BOX.limit(
    literal_column(f"{MAX_VENUE_LOOKUPS + 1}")
).cte()
HAS_FEW_VENUES = select(func.count() <= MAX_VENUE_LOOKUPS).select_from(FIRST_VENUES_IN_BOX)

# The planner cannot tell a city from a valley, so the query has a branch for each, of which one
# runs. The events of a few venues are looked up and sorted. Among many venues, a scan in order of
# start soon fills the page, and IS TRUE keeps the box a hashed filter on that scan.
BOX_BRANCHES = (
    and_(
        HAS_FEW_VENUES.scalar_subquery(),
        Event.venue_id == any_(func.array(select(FIRST_VENUES_IN_BOX).scalar_subquery())),
    ),
    and_(~HAS_FEW_VENUES.scalar_subquery(), Event.venue_id.in_(SELECT_VENUE_IDS_IN_BOX).is_(True)),
)


def get_bounding_box(lat: float, lon: float, radius_km: float) -> dict[str, float]:
    """Return the box's parameters. Around a pole or the 180th meridian it spans every longitude."""
    angle = radius_km / EARTH_RADIUS_KM
    lat_delta = math.degrees(angle)
    box = {"min_lat": lat - lat_delta, "max_lat": lat + lat_delta, "min_lon": -180, "max_lon": 180}
    if abs(lat) + lat_delta < 89:
        lon_delta = math.degrees(math.asin(math.sin(angle) / math.cos(math.radians(lat))))
        if abs(lon) + lon_delta < 180:
            box.update(min_lon=lon - lon_delta, max_lon=lon + lon_delta)
    return box
