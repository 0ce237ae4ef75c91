from uuid import uuid4

import pytest

from tests.factories.rows import build_text
from tests.factories.tours import create_tour
from tests.factories.venues import create_venue
from tests.responses import get_error, list_field_errors


def test_detail_has_contacts_photos_and_rating_counts(client, db):
    venue = create_venue(
        db,
        hours=build_text("9:00–18:00"),
        phone="+996 312 000000",
        photo_keys=["a" * 32],
        rating_counts=[0, 0, 0, 3, 1],
    )
    expected = {
        "hours": {"ru": "9:00–18:00", "ky": "", "en": ""},
        "phone": "+996 312 000000",
        "website": None,
        "photoKeys": ["a" * 32],
        "ratingCounts": [0, 0, 0, 3, 1],
    }

    body = client.get(f"/venues/{venue.id}").json()

    assert {field: body[field] for field in expected} == expected


def test_detail_links_to_a_published_tour(client, db):
    venue = create_venue(db)
    tour = create_tour(db, venue)

    body = client.get(f"/venues/{venue.id}").json()

    assert (body["hasTour"], body["tourId"]) == (True, str(tour.id))


def test_detail_does_not_reveal_a_draft_tour(client, db):
    venue = create_venue(db)
    create_tour(db, venue, status="draft")
    create_tour(db, create_venue(db))

    body = client.get(f"/venues/{venue.id}").json()

    assert (body["hasTour"], body["tourId"]) == (False, None)


@pytest.mark.parametrize("status", ["draft", "unpublished"])
def test_venue_that_is_not_published_is_not_found(client, db, status):
    venue = create_venue(db, status=status)

    assert get_error(client.get(f"/venues/{venue.id}")) == (404, "not_found")


@pytest.mark.parametrize("collection", ["venues", "events", "tours", "articles"])
def test_unknown_id_is_not_found(client, collection):
    assert get_error(client.get(f"/{collection}/{uuid4()}")) == (404, "not_found")


@pytest.mark.parametrize("collection", ["venues", "events", "tours", "articles"])
def test_malformed_id_is_refused(client, collection):
    assert list_field_errors(client.get(f"/{collection}/17")) == [("id", "invalid_format")]


def test_detail_takes_one_query(client, db, record_queries):
    venue = create_venue(db)

    with record_queries() as queries:
        client.get(f"/venues/{venue.id}")

    assert len(queries) == 1
