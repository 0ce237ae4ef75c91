"""What venues, events, tours and articles have in common: statuses, versions and the audit."""

from enum import StrEnum
from typing import Annotated
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Index
from sqlalchemy.orm import Mapped, mapped_column

from muras.orm import Base, TextList, Timestamp

Version = Annotated[int, mapped_column(default=1)]
# The title's words in search form. SQL cannot derive it: lower() depends on the database locale.
SearchText = Annotated[str, mapped_column(default="")]


class ContentStatus(StrEnum):
    DRAFT = "draft"
    PUBLISHED = "published"
    UNPUBLISHED = "unpublished"


class AuditAction(StrEnum):
    CREATED = "created"
    UPDATED = "updated"
    PUBLISHED = "published"
    UNPUBLISHED = "unpublished"
    CANCELLED = "cancelled"


class AuditEntry(Base):
    """One save of a record. `editor_id` is null for the command line and deleted editors."""

    __tablename__ = "audit_entries"
    __table_args__ = (Index(None, "entity_id", "id"),)

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    entity_type: Mapped[str]
    entity_id: Mapped[UUID]
    editor_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    action: Mapped[AuditAction]
    changed_fields: Mapped[TextList]
    changed_at: Mapped[Timestamp]
