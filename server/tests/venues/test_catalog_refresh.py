import asyncio
import json
import random

import pytest
from sqlalchemy import event

from muras.database import open_database
from muras.venues.catalog import Catalog
from muras.venues.catalog_cache import CatalogCache
from muras.venues.models import Venue
from muras.venues.schemas import VenueSearchQuery
from tests.factories.rows import build_text
from tests.factories.venues import build_venue_body, create_venue

pytestmark = pytest.mark.anyio

NAMES = ["Бурана", "Башня Бурана", "Таш-Рабат", "Музей", "Музей Фрунзе"]
QUERIES = ["бурана", "бур", "ташрабат", "робат", "музей", "frunze"]


@pytest.fixture
async def reader(settings, db):
    async with open_database(settings) as database:
        yield database.reader


@pytest.fixture
def cache(reader):
    return CatalogCache(reader)


@pytest.fixture
def put_venues(monkeypatch):
    """Every venue that a catalog has received since the start of the test."""
    venues = []
    put_venue = Catalog.put_venue

    def record_venue(catalog, venue):
        venues.append(venue)
        put_venue(catalog, venue)

    monkeypatch.setattr(Catalog, "put_venue", record_venue)
    return venues


def call_before_venues_are_read(reader, callback):
    """Call `callback` once, between the read of the row versions and that of the changed rows."""
    callbacks = [callback]

    @event.listens_for(reader.engine.sync_engine, "before_cursor_execute", named=True)
    def intercept_statement(statement, **_):
        if "search_aliases" in statement and callbacks:
            callbacks.pop()()


async def list_ratings(cache):
    catalog = await cache.get_catalog()
    return [item["ratingAvg"] for item in json.loads(catalog.body.build_json())["items"]]


async def describe_catalog(cache):
    catalog = await cache.get_catalog()
    results = [catalog.search_venues(VenueSearchQuery(q=query)) for query in QUERIES]
    return catalog.body, results


async def test_only_the_changed_venue_is_read_again(cache, db, put_venues):
    _first, second, _third = (create_venue(db) for _ in range(3))
    await cache.get_catalog()
    put_venues.clear()
    second.rating_avg = 5
    db.commit()

    assert await list_ratings(cache) == [0, 5, 0]
    assert [venue.id for venue in put_venues] == [second.id]


async def test_catalog_after_any_changes_equals_a_new_one(cache, reader, db):
    generator = random.Random(1)
    venues = [create_venue(db) for _ in range(6)]

    for _ in range(30):
        for venue in generator.sample(venues, 2):
            venue.name = build_text(generator.choice(NAMES))
            venue.search_aliases = generator.sample(NAMES, generator.randrange(2))
            venue.status = generator.choice(["published", "published", "unpublished"])
        db.commit()

        assert await describe_catalog(cache) == await describe_catalog(CatalogCache(reader))


async def test_changed_venue_that_is_unpublished_during_the_refresh_is_omitted(
    cache, reader, db, venue
):
    def unpublish_venue():
        venue.status = "unpublished"
        db.commit()

    await cache.get_catalog()
    venue.rating_avg = 5
    db.commit()
    call_before_venues_are_read(reader, unpublish_venue)

    assert await list_ratings(cache) == []


async def test_call_after_a_failed_refresh_gets_the_change(cache, reader, db, venue):
    def raise_error():
        raise ConnectionError

    await cache.get_catalog()
    venue.rating_avg = 5
    db.commit()
    call_before_venues_are_read(reader, raise_error)
    with pytest.raises(ConnectionError):
        await cache.get_catalog()

    assert await list_ratings(cache) == [5]


async def test_other_tasks_run_during_a_large_refresh(cache, db, put_venues):
    db.add_all(Venue(**build_venue_body()) for _ in range(120))
    db.commit()
    observed_counts = set()

    refresh = asyncio.create_task(cache.get_catalog())
    while not refresh.done():
        observed_counts.add(len(put_venues))
        await asyncio.sleep(0)

    assert observed_counts == {0, 50, 100, 120}
