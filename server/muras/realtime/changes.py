"""What services announce to open apps, held on the session until it commits."""

import json
from dataclasses import dataclass
from enum import StrEnum
from uuid import UUID

from sqlalchemy import event
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Session, SessionTransaction

SESSION_KEY = "announced_changes"


class EntityType(StrEnum):
    VENUE = "venue"
    EVENT = "event"
    TOUR = "tour"
    ARTICLE = "article"


@dataclass(frozen=True)
class Change:
    """A change to one record or, when `entity_id` is None, to any number of that type."""

    entity_type: EntityType
    entity_id: UUID | None

    def to_json(self) -> str:
        entity_id = str(self.entity_id) if self.entity_id else None
        return json.dumps({"entityType": self.entity_type, "entityId": entity_id})


def announce_change(session: AsyncSession, entity_type: EntityType, entity_id: UUID | None) -> None:
    """Record a change to publish once `session` commits. A rollback discards it.

    The socket is anonymous, so announce only what a guest can see, never a draft.
    """
    session.info.setdefault(SESSION_KEY, []).append(Change(entity_type, entity_id))


def get_changes(session: Session) -> list[Change]:
    changes: list[Change] = session.info.get(SESSION_KEY, [])
    return changes


@event.listens_for(Session, "after_transaction_end")
def discard_changes(session: Session, transaction: SessionTransaction) -> None:
    if transaction.parent is None:
        session.info.pop(SESSION_KEY, None)
