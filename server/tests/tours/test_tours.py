import pytest

from tests.factories.media import create_media
from tests.factories.tours import build_scene, create_tour
from tests.factories.venues import create_venue
from tests.responses import get_error, list_field_errors

HALL_ID = "00000000-0000-4000-8000-000000000001"
YARD_ID = "00000000-0000-4000-8000-000000000002"
UNKNOWN_ID = "00000000-0000-4000-8000-000000000003"
PANORAMA_KEY = "a" * 32


def build_hotspot(**overrides):
    return {"toSceneId": YARD_ID, "yaw": -180, "pitch": 10, **overrides}


def build_scenes(**hall_fields):
    hall_fields = {"id": HALL_ID, "hotspots": [build_hotspot()], **hall_fields}
    return [build_scene(PANORAMA_KEY, **hall_fields), build_scene(PANORAMA_KEY, id=YARD_ID)]


@pytest.fixture
def post_tour(client, db, venue, editor_headers):
    create_media(db, key=PANORAMA_KEY, image_type="panorama")
    return lambda scenes, status="published": client.post(
        "/editor/tours",
        json={"venueId": str(venue.id), "scenes": scenes, "status": status},
        headers=editor_headers,
    )


def test_visitor_gets_the_scenes_as_the_editor_saved_them(client, post_tour):
    scenes = build_scenes(initialYaw=180)
    tour_id = post_tour(scenes).json()["id"]

    assert client.get(f"/tours/{tour_id}").json()["scenes"] == scenes


@pytest.mark.parametrize(
    ("tour_status", "venue_status"),
    [("draft", "published"), ("unpublished", "published"), ("published", "unpublished")],
)
def test_tour_is_not_found_unless_it_and_its_venue_are_published(
    client, db, tour_status, venue_status
):
    tour = create_tour(db, create_venue(db, status=venue_status), status=tour_status)

    assert get_error(client.get(f"/tours/{tour.id}")) == (404, "not_found")


@pytest.mark.parametrize(
    ("hall_fields", "expected"),
    [
        ({"title": {"en": "Hall"}}, ("scenes.0.title.ru", "required")),
        ({"initialYaw": 180.1}, ("scenes.0.initialYaw", "out_of_range")),
        ({"panoramaKey": "f" * 32}, ("scenes.0.panoramaKey", "not_found")),
        ({"id": YARD_ID, "hotspots": []}, ("scenes.1.id", "invalid_value")),
        ({"hotspots": [build_hotspot(pitch=91)]}, ("scenes.0.hotspots.0.pitch", "out_of_range")),
    ],
)
def test_invalid_scene_is_refused_naming_the_field(post_tour, hall_fields, expected):
    assert list_field_errors(post_tour(build_scenes(**hall_fields))) == [expected]


@pytest.mark.parametrize("target_id", [HALL_ID, UNKNOWN_ID])
def test_hotspot_must_lead_to_another_scene_of_the_tour(post_tour, target_id):
    response = post_tour(build_scenes(hotspots=[build_hotspot(toSceneId=target_id)]))

    assert list_field_errors(response) == [("scenes.0.hotspots.0.toSceneId", "invalid_value")]


def test_photo_cannot_be_a_panorama(db, post_tour):
    response = post_tour([build_scene(create_media(db).key)])

    assert list_field_errors(response) == [("scenes.0.panoramaKey", "invalid_value")]


def test_publishing_needs_a_scene(post_tour):
    assert list_field_errors(post_tour([])) == [("scenes", "required")]


def test_draft_needs_no_scene(post_tour):
    assert post_tour([], status="draft").status_code == 201


def test_second_tour_of_a_venue_is_refused(db, venue, post_tour):
    create_tour(db, venue, status="draft")

    assert get_error(post_tour(build_scenes())) == (409, "tour_exists")


def test_tour_cannot_move_to_a_venue_that_has_one(client, db, post_tour, editor_headers):
    tour = post_tour(build_scenes()).json()
    other_tour = create_tour(db, create_venue(db))

    response = client.put(
        f"/editor/tours/{tour['id']}",
        json={**tour, "venueId": str(other_tour.venue_id)},
        headers=editor_headers,
    )

    assert get_error(response) == (409, "tour_exists")
