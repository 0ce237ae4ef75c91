from typing import Annotated, Self
from uuid import UUID

from pydantic import BeforeValidator, Field, StringConstraints, model_validator

from muras.content.inputs import (
    ContentInput,
    LocalizedDescription,
    LocalizedLine,
    LocalizedTitle,
    OptionalLink,
    RecordVersion,
    check_title,
    convert_blank_to_none,
    list_indexed_keys,
    list_translations,
)
from muras.content.models import ContentStatus
from muras.content.schemas import EditorRecord
from muras.errors import FieldErrorCode
from muras.field_errors import create_rule_error
from muras.schemas import LocalizedText, MediaKey, Text
from muras.venues.models import Region, VenueType

MIN_LAT, MAX_LAT = 39.0, 43.5
MIN_LON, MAX_LON = 69.0, 80.5

Phone = Annotated[
    str, StringConstraints(strip_whitespace=True, max_length=30, pattern=r"^\+?[0-9 ()-]{2,}[0-9]$")
]
SearchAlias = Annotated[Text, Field(min_length=1, max_length=100)]


def is_number_between(value: object, minimum: float, maximum: float) -> bool:
    return isinstance(value, int | float) and minimum <= value <= maximum


class VenueCreate(ContentInput):
    name: LocalizedTitle
    type: VenueType
    region: Region
    lat: float = Field(ge=MIN_LAT, le=MAX_LAT)
    lon: float = Field(ge=MIN_LON, le=MAX_LON)
    description: LocalizedDescription = Field(default_factory=LocalizedDescription)
    address: LocalizedLine = Field(default_factory=LocalizedLine)
    hours: LocalizedLine = Field(default_factory=LocalizedLine)
    phone: Annotated[Phone | None, BeforeValidator(convert_blank_to_none)] = None
    website: OptionalLink = None
    photo_keys: list[MediaKey] = Field(default_factory=list, max_length=20)
    search_aliases: list[SearchAlias] = Field(default_factory=list, max_length=20)
    status: ContentStatus = ContentStatus.DRAFT

    @model_validator(mode="before")
    @classmethod
    def check_coordinate_order(cls, data: object) -> object:
        if (
            isinstance(data, dict)
            and is_number_between(data.get("lat"), MIN_LON, MAX_LON)
            and is_number_between(data.get("lon"), MIN_LAT, MAX_LAT)
        ):
            message = "lat and lon are swapped"
            raise create_rule_error("lat", FieldErrorCode.SWAPPED_COORDINATES, message)
        return data

    @model_validator(mode="after")
    def check_name(self) -> Self:
        check_title("name", self.name, is_public=self.status is ContentStatus.PUBLISHED)
        return self

    def list_search_terms(self) -> list[str]:
        return [*list_translations(self.name), *self.search_aliases]

    def list_media_keys(self) -> dict[str, str]:
        return list_indexed_keys("photoKeys", self.photo_keys)


class VenueUpdate(VenueCreate):
    status: ContentStatus
    version: RecordVersion


class EditorVenue(EditorRecord):
    name: LocalizedText
    type: VenueType
    region: Region
    lat: float
    lon: float
    description: LocalizedText
    address: LocalizedText
    hours: LocalizedText
    phone: str | None
    website: str | None
    photo_keys: list[str]
    search_aliases: list[str]
    status: ContentStatus
    tour_id: UUID | None = Field(description="The venue's tour, whatever its status")
    rating_avg: float
    review_count: int
