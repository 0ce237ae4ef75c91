from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from muras.accounts.models import UserId
from muras.orm import Base, TextList, Timestamp, UuidPrimaryKey


class ReviewStatus(StrEnum):
    VISIBLE = "visible"
    REPORTED = "reported"
    HIDDEN = "hidden"


class ReportReason(StrEnum):
    SPAM = "spam"
    OFFENSIVE = "offensive"
    OTHER = "other"


class Review(Base):
    __tablename__ = "reviews"
    __table_args__ = (
        UniqueConstraint("user_id", "venue_id"),
        CheckConstraint("rating BETWEEN 1 AND 5", name="rating_range"),
        Index(None, "venue_id", "created_at", "id"),
        Index(None, "status", "created_at", "id", postgresql_where=text("status <> 'visible'")),
        Index(None, "photo_keys", postgresql_using="gin", postgresql_with={"fastupdate": "off"}),
    )

    id: Mapped[UuidPrimaryKey]
    venue_id: Mapped[UUID] = mapped_column(ForeignKey("venues.id"))
    user_id: Mapped[UserId]
    rating: Mapped[int]
    text: Mapped[str]
    photo_keys: Mapped[TextList]
    status: Mapped[ReviewStatus] = mapped_column(default=ReviewStatus.VISIBLE)
    created_at: Mapped[Timestamp]
    edited_at: Mapped[datetime | None]


class ReviewReport(Base):
    """Restore resolves a report but keeps it, so that its reporter cannot file it again."""

    __tablename__ = "review_reports"
    __table_args__ = (UniqueConstraint("review_id", "reporter_id"),)

    id: Mapped[UuidPrimaryKey]
    review_id: Mapped[UUID] = mapped_column(ForeignKey("reviews.id", ondelete="CASCADE"))
    reporter_id: Mapped[UserId] = mapped_column(index=True)
    reason: Mapped[ReportReason]
    is_resolved: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[Timestamp]


class DeletedHiddenReview(Base):
    """The author deleted a hidden review, so their next one of this venue enters the queue."""

    __tablename__ = "deleted_hidden_reviews"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    venue_id: Mapped[UUID] = mapped_column(ForeignKey("venues.id"), primary_key=True)


class UserBlock(Base):
    __tablename__ = "user_blocks"

    blocker_id: Mapped[UserId] = mapped_column(primary_key=True)
    blocked_id: Mapped[UserId] = mapped_column(primary_key=True, index=True)
    created_at: Mapped[Timestamp]


class PendingRatingUpdate(Base):
    """A venue whose rating the worker has yet to recompute after an account deletion."""

    __tablename__ = "pending_rating_updates"

    id: Mapped[UuidPrimaryKey]
    venue_id: Mapped[UUID] = mapped_column(ForeignKey("venues.id"))
