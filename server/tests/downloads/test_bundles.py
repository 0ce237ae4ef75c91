from tests.factories.articles import create_article
from tests.factories.media import create_media
from tests.factories.rows import build_text
from tests.factories.tours import build_scene, create_tour
from tests.factories.venues import create_venue
from tests.responses import get_error


def test_venue_bundle_lists_each_file_once_with_its_size(client, db):
    photo_key = create_media(db, key="a" * 32).key
    panorama_key = create_media(db, key="b" * 32, image_type="panorama").key
    image_key = create_media(db, key="c" * 32).key
    venue = create_venue(db, photo_keys=[photo_key])
    create_tour(db, venue, scenes=[build_scene(panorama_key)])
    create_article(db, venue_id=venue.id, image_keys=[photo_key, image_key])

    files = client.get(f"/downloads/venues/{venue.id}").json()["files"]

    assert [(file["key"][0], file["size"], file["byteCount"], file["kind"]) for file in files] == [
        ("a", "thumbnail", 1_000, "venue"),
        ("a", "preview", 20_000, "venue"),
        ("b", "thumbnail", 1_000, "tour"),
        ("b", "preview", 20_000, "tour"),
        ("b", "full", 300_000, "tour"),
        ("c", "thumbnail", 1_000, "article"),
        ("c", "preview", 20_000, "article"),
    ]


def test_venue_bundle_omits_drafts(client, db):
    venue = create_venue(db)
    create_tour(db, venue, status="draft")
    create_article(db, venue_id=venue.id, status="draft")

    bundle = client.get(f"/downloads/venues/{venue.id}").json()

    assert (bundle["tours"], bundle["articles"], bundle["files"]) == ([], [], [])


def test_bundle_of_a_draft_venue_is_not_found(client, db):
    venue = create_venue(db, status="draft")

    assert get_error(client.get(f"/downloads/venues/{venue.id}")) == (404, "not_found")


def test_region_bundle_has_the_published_venues_of_that_region(client, db):
    venue = create_venue(db, region="naryn")
    create_venue(db, region="naryn", status="draft")
    create_venue(db, region="talas")

    venues = client.get("/downloads/regions/naryn").json()["venues"]

    assert [item["id"] for item in venues] == [str(venue.id)]


def test_region_bundle_has_articles_about_the_region_and_its_venues(client, db):
    create_article(db, title=build_text("Region"), region="naryn")
    create_article(db, title=build_text("Venue"), venue_id=create_venue(db, region="naryn").id)
    create_article(db, title=build_text("Elsewhere"), region="talas")

    articles = client.get("/downloads/regions/naryn").json()["articles"]

    assert [article["title"]["ru"] for article in articles] == ["Region", "Venue"]


def test_region_bundle_takes_five_queries(client, db, record_queries):
    for _ in range(3):
        venue = create_venue(db, photo_keys=[create_media(db).key])
        create_tour(db, venue)
        create_article(db, venue_id=venue.id)

    with record_queries() as queries:
        client.get("/downloads/regions/bishkek")

    assert len(queries) == 5
