import pytest

from muras.events.distance import get_bounding_box


def test_box_is_wider_in_longitude_away_from_the_equator():
    assert get_bounding_box(60, 75, 111.195) == pytest.approx(
        {"min_lat": 59, "max_lat": 61, "min_lon": 73, "max_lon": 77}, abs=0.001
    )


@pytest.mark.parametrize(("lat", "lon"), [(89.5, 75), (0, -179.5)])
def test_box_around_a_pole_or_the_180th_meridian_spans_every_longitude(lat, lon):
    box = get_bounding_box(lat, lon, 100)

    assert (box["min_lon"], box["max_lon"]) == (-180, 180)
