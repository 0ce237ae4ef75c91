import pytest

from tests.factories.rows import build_text
from tests.responses import fetch_all_pages, list_ids, list_russian_texts


@pytest.fixture
def get_list(client, editor_headers):
    return lambda collection, **params: client.get(
        f"/editor/{collection}", params=params, headers=editor_headers
    )


def test_list_is_paged_from_the_last_changed(
    client, collection, post_record, put_record, editor_headers
):
    first, second, third = (post_record(collection) for _ in range(3))
    put_record(collection, first, status="draft")

    items = fetch_all_pages(client, f"/editor/{collection}", {"limit": 2}, editor_headers)

    assert [item["id"] for item in items] == [first["id"], third["id"], second["id"]]


def test_status_filter_keeps_that_status(collection, post_record, get_list):
    post_record(collection)
    draft = post_record(collection, status="draft")

    assert list_ids(get_list(collection, status="draft")) == [draft["id"]]


def test_cancelled_filter_finds_no_venue(post_record, get_list):
    post_record("venues")

    assert list_ids(get_list("venues", status="cancelled")) == []


@pytest.mark.parametrize("query", ["ТАШ", "рабат таш", "ташрабат", "tash rab", "караван"])
def test_search_ignores_case_order_and_script(post_record, get_list, query):
    post_record("venues")
    post_record("venues", name=build_text("Таш-Рабат"), searchAliases=["Караван-сарай"])

    assert list_russian_texts(get_list("venues", q=query)) == ["Таш-Рабат"]


@pytest.mark.parametrize("query", ["%", "_"])
def test_search_treats_wildcards_as_text(post_record, get_list, query):
    post_record("venues")

    assert list_ids(get_list("venues", q=query)) == []


@pytest.mark.parametrize("collection", ["events", "tours"])
def test_record_is_found_by_the_name_of_its_venue(collection, post_record, get_list):
    venue = post_record("venues", name=build_text("Бурана"))
    record = post_record(collection, venueId=venue["id"])
    post_record(collection)

    assert list_ids(get_list(collection, q="бурана")) == [record["id"]]


def test_event_is_found_by_words_of_its_title_and_its_venue_together(post_record, get_list):
    venue = post_record("venues", name=build_text("Бурана"))
    event = post_record("events", venueId=venue["id"], title=build_text("Концерт"))
    post_record("events", venueId=venue["id"], title=build_text("Выставка"))
    post_record("events", title=build_text("Концерт"))

    assert list_ids(get_list("events", q="концерт бурана")) == [event["id"]]


@pytest.mark.parametrize(
    ("language", "expected"),
    [("ru", []), ("ky", ["No hours"]), ("en", ["No name"]), ("any", ["No hours", "No name"])],
)
def test_language_is_missing_when_any_text_lacks_it(post_record, get_list, language, expected):
    post_record("venues")
    post_record("venues", name=build_text("No name", "Аты"))
    post_record(
        "venues", name=build_text("No hours", "a", "a"), hours=build_text("9–18", en="9–18")
    )

    assert list_russian_texts(get_list("venues", missingLanguage=language)) == expected


def test_tour_is_listed_with_its_venue_name_and_first_panorama(post_record, get_list):
    tour = post_record("tours")

    [item] = get_list("tours").json()["items"]

    assert item["title"]["en"] == "History Museum"
    assert item["coverKey"] == tour["scenes"][0]["panoramaKey"]


def test_counts_are_by_status_and_translation(client, post_record, editor_headers):
    post_record("articles")
    post_record("articles", title=build_text("Комуз"))
    post_record("articles", status="draft")

    counts = client.get("/editor/counts", headers=editor_headers).json()["articles"]

    assert counts == {"total": 3, "draft": 1, "published": 2, "unpublished": 0, "untranslated": 1}


def test_page_takes_one_query_besides_authentication(
    collection, post_record, get_list, record_queries
):
    for _ in range(3):
        post_record(collection)

    with record_queries() as queries:
        get_list(collection)

    assert len(queries) == 2
