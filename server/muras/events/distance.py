"""The great-circle distance from the parameters `lat` and `lon` to a venue, in SQL."""

import math

from sqlalchemy import ColumnElement, Double, and_, bindparam, func

from muras.venues.models import Venue

EARTH_RADIUS_KM = 6371.0088
KM_PER_LATITUDE_DEGREE = math.radians(EARTH_RADIUS_KM)

LAT = bindparam("lat", type_=Double)
LON = bindparam("lon", type_=Double)
RADIUS_KM = bindparam("radius_km", type_=Double)


def build_haversine(degrees: ColumnElement[float]) -> ColumnElement[float]:
    return func.power(func.sind(degrees * 0.5), 2, type_=Double)


HAVERSINE = build_haversine(Venue.lat - LAT) + (
    func.cosd(LAT) * func.cosd(Venue.lat) * build_haversine(Venue.lon - LON)
)
# Rounding can push the haversine of an antipode above 1, where asin is undefined.
DISTANCE_KM = func.asin(func.sqrt(func.least(HAVERSINE, 1)), type_=Double) * (2 * EARTH_RADIUS_KM)

# The band of latitudes excludes nothing more, but the planner can estimate and index it.
IS_WITHIN_RADIUS = and_(
    Venue.lat.between(
        LAT - RADIUS_KM / KM_PER_LATITUDE_DEGREE, LAT + RADIUS_KM / KM_PER_LATITUDE_DEGREE
    ),
    DISTANCE_KM <= RADIUS_KM,
)
