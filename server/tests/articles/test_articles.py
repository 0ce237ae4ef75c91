import pytest

from muras.articles.queries import extract_lead
from tests.factories.articles import build_article_body, create_article
from tests.factories.rows import build_text
from tests.factories.venues import create_venue
from tests.responses import (
    fetch_all_pages,
    get_error,
    list_field_errors,
    list_ids,
    list_russian_texts,
)


@pytest.mark.parametrize(
    ("body", "expected"),
    [("First.\n\nSecond.", "First."), ("## Heading\r\nFirst.", "First."), ("", "")],
)
def test_lead_is_the_first_paragraph(body, expected):
    assert extract_lead(body) == expected


def test_articles_are_paged_by_year_and_then_creation(client, db):
    for title, year in [
        ("A", None),
        ("B", 1991),
        ("C", -201),
        ("D", 1991),
        ("E", None),
        ("F", 840),
    ]:
        create_article(db, title=build_text(title), year=year)

    items = fetch_all_pages(client, "/articles", {"limit": 1})

    assert [item["title"]["ru"] for item in items] == ["C", "F", "B", "D", "A", "E"]


def test_section_filter_keeps_that_section(client, db):
    create_article(db)
    create_article(db, title=build_text("Сулайман-Тоо"), section="unesco")

    assert list_russian_texts(client.get("/articles?section=unesco")) == ["Сулайман-Тоо"]


@pytest.mark.parametrize("status", ["draft", "unpublished"])
def test_article_that_is_not_published_is_hidden(client, db, status):
    article = create_article(db, status=status)

    assert list_ids(client.get("/articles")) == []
    assert get_error(client.get(f"/articles/{article.id}")) == (404, "not_found")


def test_article_includes_its_published_venue(client, db):
    article = create_article(db, venue_id=create_venue(db).id)

    venue = client.get(f"/articles/{article.id}").json()["venue"]

    assert venue["name"]["en"] == "History Museum"


def test_link_to_an_unpublished_venue_is_dropped(client, db):
    article = create_article(db, venue_id=create_venue(db, status="unpublished").id)

    body = client.get(f"/articles/{article.id}").json()

    assert (body["venueId"], body["venue"]) == (None, None)


def test_page_takes_one_query(client, db, record_queries):
    for _ in range(3):
        create_article(db, venue_id=create_venue(db).id)

    with record_queries() as queries:
        client.get("/articles")

    assert len(queries) == 1


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        ({"section": "chronology"}, ("year", "required")),
        ({"section": "chronology", "year": 0}, ("year", "invalid_value")),
        ({"section": "regions"}, ("region", "required")),
        ({"title": {"ky": "Шырдак"}}, ("title.ru", "required")),
        ({"imageKeys": ["f" * 32]}, ("imageKeys.0", "not_found")),
    ],
)
def test_invalid_article_is_refused_naming_the_field(client, editor_headers, fields, expected):
    body = build_article_body(**fields)

    response = client.post("/editor/articles", json=body, headers=editor_headers)

    assert list_field_errors(response) == [expected]
