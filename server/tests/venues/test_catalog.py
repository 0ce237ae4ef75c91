import asyncio
import random
from uuid import uuid4

import pytest
from sqlalchemy import text

from muras.database import open_database
from muras.venues.catalog_cache import CatalogCache
from muras.venues.models import Region, Venue, VenueType
from tests.factories.rows import build_text
from tests.factories.tours import create_tour
from tests.factories.venues import create_venue
from tests.responses import list_ids


def test_catalog_lists_a_published_venue_as_a_summary(client, db):
    venue = create_venue(db, photo_keys=["a" * 32, "b" * 32], rating_avg=4.3, review_count=4)

    assert client.get("/venues").json() == {
        "items": [
            {
                "id": str(venue.id),
                "name": {"ru": "Исторический музей", "ky": "Тарых музейи", "en": "History Museum"},
                "type": "museum",
                "region": "bishkek",
                "lat": 42.8777,
                "lon": 74.6038,
                "coverKey": "a" * 32,
                "ratingAvg": 4.3,
                "reviewCount": 4,
                "hasTour": False,
            }
        ],
        "nextCursor": None,
    }


@pytest.mark.parametrize("status", ["draft", "unpublished"])
def test_catalog_omits_a_venue_that_is_not_published(client, db, status):
    create_venue(db, status=status)

    assert list_ids(client.get("/venues")) == []


def test_catalog_is_sent_uncompressed_to_a_client_without_gzip(client):
    response = client.get("/venues", headers={"Accept-Encoding": "identity"})

    assert "content-encoding" not in response.headers
    assert response.json() == {"items": [], "nextCursor": None}


def test_unchanged_catalog_answers_304(client, db):
    create_venue(db)
    etag = client.get("/venues").headers["etag"]
    create_venue(db, status="draft")

    response = client.get("/venues", headers={"If-None-Match": etag})

    assert (response.status_code, response.content) == (304, b"")


@pytest.mark.parametrize(
    "statement",
    [
        "UPDATE venues SET rating_avg = 5",
        "UPDATE tours SET status = 'draft'",
        "DELETE FROM tours",
        "TRUNCATE tours",
    ],
)
def test_change_by_another_process_replaces_the_cached_catalog(client, db, statement):
    create_tour(db, create_venue(db))
    etag = client.get("/venues").headers["etag"]
    db.execute(text(statement))
    db.commit()

    assert client.get("/venues", headers={"If-None-Match": etag}).status_code == 200


@pytest.mark.parametrize("path", ["/venues", "/venues/search?q=музей"])
def test_cached_catalog_takes_one_query(client, db, record_queries, path):
    create_venue(db)
    client.get("/venues")

    with record_queries() as queries:
        client.get(path)

    assert len(queries) == 1


def test_caller_does_not_share_a_read_that_began_before_its_call(db, settings):
    async def count_venues_after_a_change():
        async with open_database(settings) as database:
            cache = CatalogCache(database.reader)
            await cache.get_catalog()
            earlier_call = asyncio.create_task(cache.get_catalog())
            await asyncio.sleep(0)
            create_venue(db)
            catalog = await cache.get_catalog()
            await earlier_call
            return len(catalog.entries)

    assert asyncio.run(count_venues_after_a_change()) == 1


def build_random_venue(generator):
    def build_word(letters):
        return "".join(generator.choices(letters, k=8)).title()

    person = f"{build_word('абгдеиклмнорсту')} {build_word('абгдеиклмнорсту')}"
    latin_person = f"{build_word('abgdeiklmnorstu')} {build_word('abgdeiklmnorstu')}"
    return Venue(
        name=build_text(f"Дом-музей {person}", f"{person} үй-музейи", f"{latin_person} Museum"),
        type=generator.choice(list(VenueType)),
        region=generator.choice(list(Region)),
        lat=round(generator.uniform(39, 43.5), 6),
        lon=round(generator.uniform(69, 80.5), 6),
        photo_keys=[uuid4().hex],
        rating_avg=round(generator.uniform(1, 5), 1),
        review_count=generator.randrange(500),
        status="published",
    )


def test_catalog_of_1000_venues_is_at_most_150_kb_on_the_wire(client, db):
    generator = random.Random(1)
    db.add_all(build_random_venue(generator) for _ in range(1000))
    db.commit()

    response = client.get("/venues")

    assert len(response.json()["items"]) == 1000
    assert int(response.headers["content-length"]) <= 150_000
