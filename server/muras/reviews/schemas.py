from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field, field_validator
from pydantic_core import PydanticCustomError

from muras.paging import Page, PageQuery
from muras.reviews.models import ReportReason, ReviewStatus
from muras.schemas import MediaKey, Schema, Text
from muras.venues.schemas import VenueSummary


class ReviewInput(Schema):
    rating: int = Field(ge=1, le=5, strict=True)
    text: Annotated[Text, Field(min_length=10, max_length=2000)]
    photo_keys: list[MediaKey] = Field(default=[], max_length=5)

    @field_validator("photo_keys")
    @classmethod
    def reject_duplicates(cls, keys: list[str]) -> list[str]:
        if len(set(keys)) < len(keys):
            raise PydanticCustomError("invalid_value", "A photo can be attached only once")
        return keys


class Review(Schema):
    id: UUID
    venue_id: UUID
    user_id: UUID
    author_name: str
    rating: int
    text: str
    photo_keys: list[str]
    status: ReviewStatus
    created_at: datetime
    edited_at: datetime | None


class ReviewPage(Page[Review]):
    pass


class OwnReview(Review):
    venue: VenueSummary
    is_venue_available: bool


class OwnReviewPage(Page[OwnReview]):
    pass


class OwnReviewQuery(PageQuery):
    venue_id: UUID | None = None


class ReviewReportCreate(Schema):
    reason: ReportReason


class ReviewReport(Schema):
    id: UUID
    review_id: UUID
    reason: ReportReason


class BlockedUser(Schema):
    user_id: UUID
    display_name: str


class BlockedUserPage(Page[BlockedUser]):
    pass


class SuspendedUser(Schema):
    id: UUID
    display_name: str


class SuspendedUserPage(Page[SuspendedUser]):
    pass


class ModerationQueue(StrEnum):
    REPORTED = "reported"
    FEW_REPORTS = "few_reports"
    HIDDEN = "hidden"


class ModerationQuery(PageQuery):
    queue: ModerationQueue = ModerationQueue.REPORTED


class ReasonCounts(Schema):
    spam: int
    offensive: int
    other: int


class ModerationReview(Review):
    venue: VenueSummary
    reason_counts: ReasonCounts
    is_author_suspended: bool


class ModerationReviewPage(Page[ModerationReview]):
    pass


class ModerationCounts(Schema):
    reported: int
    few_reports: int
    hidden: int
