import pytest

from tests.factories.rows import build_text
from tests.factories.venues import create_venue
from tests.responses import list_field_errors, list_ids


def search(client, **params):
    return client.get("/venues/search", params=params)


@pytest.mark.parametrize("query", ["УЗГЕНСКИЙ", "озгон", "minaret", "караханиды"])
def test_search_covers_three_names_and_the_aliases(client, db, query):
    name = build_text("Узгенский комплекс", "Өзгөн мунарасы", "Uzgen Minaret")
    venue = create_venue(db, name=name, search_aliases=["Караханиды"])
    create_venue(db)

    assert list_ids(search(client, q=query)) == [str(venue.id)]


@pytest.mark.parametrize("status", ["draft", "unpublished"])
def test_search_finds_only_published_venues(client, db, status):
    create_venue(db, status=status)

    assert list_ids(search(client, q="музей")) == []


@pytest.mark.parametrize("filters", [{"type": "gallery"}, {"region": "naryn"}])
def test_filter_applies_before_the_limit(client, db, filters):
    create_venue(db)
    venue = create_venue(db, **filters)

    assert list_ids(search(client, q="музей", limit=1, **filters)) == [str(venue.id)]


def test_renamed_venue_is_found_only_by_its_new_name(client, db):
    venue = create_venue(db, name=build_text("Бурана"))
    search(client, q="бурана")
    venue.name = build_text("Баласагун")
    db.commit()

    assert list_ids(search(client, q="бурана")) == []
    assert list_ids(search(client, q="баласагун")) == [str(venue.id)]


@pytest.mark.parametrize(
    ("query", "code"), [("  ", "too_short"), ("а" * 201, "too_long"), ("a\x00", "invalid_format")]
)
def test_malformed_query_is_refused(client, query, code):
    assert list_field_errors(search(client, q=query)) == [("q", code)]
