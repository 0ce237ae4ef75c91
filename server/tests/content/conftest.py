import pytest

from tests.factories.articles import build_article_body
from tests.factories.events import build_event_body
from tests.factories.media import create_media
from tests.factories.tours import build_scene
from tests.factories.venues import build_venue_body, create_venue


@pytest.fixture(params=["venues", "events", "tours", "articles"])
def collection(request):
    return request.param


@pytest.fixture
def post_record(client, db, editor_headers):
    def build_body(collection):
        if collection == "venues":
            return build_venue_body()
        if collection == "articles":
            return build_article_body()
        venue = create_venue(db)
        if collection == "events":
            return build_event_body(venue)
        scenes = [build_scene(create_media(db, image_type="panorama").key)]
        return {"venueId": str(venue.id), "scenes": scenes, "status": "published"}

    def post(collection, **fields):
        body = {**build_body(collection), **fields}
        response = client.post(f"/editor/{collection}", json=body, headers=editor_headers)
        assert response.status_code == 201, response.text
        return response.json()

    return post


@pytest.fixture
def put_record(client, editor_headers):
    return lambda collection, record, **fields: client.put(
        f"/editor/{collection}/{record['id']}", json={**record, **fields}, headers=editor_headers
    )
