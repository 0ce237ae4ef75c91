"""The spreadsheets repeat these enums, and a new member must not be forgotten there."""

import pytest

from muras.content.models import ContentStatus
from muras.errors import FieldErrorCode
from muras.events.models import EventCategory, EventStatus
from muras.spreadsheets.cells import labels
from muras.spreadsheets.schemas import ImportErrorCode
from muras.venues.models import Region, VenueType


@pytest.mark.parametrize(
    ("vocabulary", "enum_type"),
    [
        (labels.VENUE_TYPES, VenueType),
        (labels.REGIONS, Region),
        (labels.VENUE_STATUSES, ContentStatus),
        (labels.EVENT_CATEGORIES, EventCategory),
        (labels.EVENT_STATUSES, EventStatus),
    ],
)
def test_every_code_has_labels(vocabulary, enum_type):
    assert set(vocabulary.codes) == set(enum_type)


def test_every_form_error_has_an_import_error_code():
    assert set(FieldErrorCode) <= set(ImportErrorCode)
