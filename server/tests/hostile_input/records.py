"""Real records, and a valid value for every parameter and field that refers to them."""

from datetime import UTC, datetime, timedelta

from muras.accounts.codes import hash_code
from muras.accounts.models import EmailCode
from muras.accounts.tokens import TokenKind, encode_token
from muras.media.models import MediaSize
from muras.media.storage import get_file_path
from tests.factories.accounts import PASSWORD, create_headers, create_user
from tests.factories.articles import create_article
from tests.factories.events import build_event_body, create_event
from tests.factories.media import create_media
from tests.factories.reviews import build_review_body, create_favorite, create_report, create_review
from tests.factories.rows import build_text, insert_row
from tests.factories.tours import build_scene, create_tour
from tests.factories.venues import build_venue_body, create_venue

TEXT = build_text("Текст", "Текст", "Text")
CONSTANT_VALUES = {
    **build_venue_body(),
    **build_review_body(),
    **dict.fromkeys(["description", "address", "hours", "topic", "body"], TEXT),
    **dict.fromkeys(["password", "currentPassword", "newPassword"], PASSWORD),
    **dict.fromkeys(["website", "ticketUrl"], "https://example.org"),
    **dict.fromkeys(["dryRun", "confirmUnpublish"], False),
    "ageLimit": 6,
    "code": "123456",
    "cursor": None,
    "displayName": "Айгерим",
    "email": "caller@example.org",
    "endDate": "2099-01-31",
    "format": "xlsx",
    "imageType": "photo",
    "kind": "venues",
    "language": "ky",
    "limit": 20,
    "missingLanguage": "any",
    "phone": "+996 312 000000",
    "priceKgs": 300,
    "q": "музей",
    "queue": "few_reports",
    "radiusKm": 20,
    "reason": "spam",
    "recordId": None,
    "searchAliases": ["ГИМ"],
    "section": "chronology",
    "size": "preview",
    "startDate": "2099-01-01",
    "startTimes": ["2099-02-01T18:00:00+06:00"],
    "startsInRange": True,
    "version": 1,
    "year": 1207,
}


def create_records(db, settings, role):
    """Return the caller's headers, and the values by name or by `operationId.name`."""
    caller = create_user(db, email="caller@example.org", role=role.replace("guest", "visitor"))
    venue, unused_venue = create_venue(db), create_venue(db)
    create_favorite(db, caller, venue)
    other_review = create_review(db, venue)
    create_report(db, other_review)
    expires_at = datetime.now(UTC) + timedelta(hours=1)
    code = {"code_hash": hash_code(settings, caller.email, "123456"), "expires_at": expires_at}
    insert_row(db, EmailCode, {"email": caller.email, "failure_count": 0}, code)
    photo_key = create_photo(db, settings, caller)
    values = {
        **CONSTANT_VALUES,
        **build_event_body(venue, isFree=False),
        **dict.fromkeys(["key", "posterKey"], photo_key),
        **dict.fromkeys(["photoKeys", "imageKeys"], (photo_key,)),
        **dict.fromkeys(["createReview.id", "createTour.venueId"], str(unused_venue.id)),
        **dict.fromkeys(["userId", "users"], str(other_review.user_id)),
        "venues": str(venue.id),
        "events": str(create_event(db, venue, starts_at=datetime(2099, 1, 9, tzinfo=UTC)).id),
        "tours": str(create_tour(db, venue).id),
        "articles": str(create_article(db).id),
        "reviews": str(create_review(db, venue, caller).id),
        "reportReview.id": str(other_review.id),
        "scenes": build_linked_scenes(create_media(db, image_type="panorama").key),
        "signUp.email": "new@example.org",
        "signupToken": encode_token(settings, TokenKind.SIGNUP, "new@example.org", expires_at),
    }
    return {} if role == "guest" else create_headers(db, settings, caller), values


def create_photo(db, settings, owner):
    key = create_media(db, owner_id=owner.id).key
    path = get_file_path(settings.media_directory, key, MediaSize.PREVIEW)
    path.parent.mkdir(exist_ok=True)
    path.touch()
    return key


def build_linked_scenes(panorama_key):
    target = build_scene(panorama_key)
    hotspot = {"toSceneId": target["id"], "yaw": 90, "pitch": 0}
    return [build_scene(panorama_key, hotspots=[hotspot]), target]
