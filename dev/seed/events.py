from datetime import datetime, timedelta

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.seed.content_files import read_items
from dev.seed.images import ImageLoader
from dev.seed.records import add_missing_record, derive_id, derive_venue_id
from dev.seed.schedule import Occurrence, calculate_start
from muras.content.inputs import LocalizedDescription, LocalizedTitle
from muras.content.kinds import EVENTS
from muras.content.models import AuditEntry
from muras.content.saving import update_record
from muras.events.editor_schemas import EventCreate
from muras.events.models import Event, EventCategory
from muras.schemas import Schema

IS_EDITED = exists().where(AuditEntry.entity_id == Event.id, AuditEntry.editor_id.is_not(None))


class DemoEvent(Schema):
    slug: str
    venue: str
    title: LocalizedTitle
    category: EventCategory
    description: LocalizedDescription
    is_free: bool
    price_kgs: int | None
    age_limit: int | None
    poster: str
    duration: timedelta
    occurrences: list[Occurrence]


def read_occurrences() -> list[tuple[str, DemoEvent, Occurrence]]:
    """Return one item for each event row, starting with the row's slug."""
    return [
        (f"{event.slug}/{index}", event, occurrence)
        for event in read_items("events/*.json", list[DemoEvent])
        for index, occurrence in enumerate(event.occurrences)
    ]


async def add_events(session: AsyncSession, images: ImageLoader, now: datetime) -> None:
    for slug, event, occurrence in read_occurrences():
        starts_at = calculate_start(occurrence, now)
        data = EventCreate(
            venue_id=derive_venue_id(event.venue),
            title=event.title,
            category=event.category,
            starts_at=starts_at,
            ends_at=starts_at + event.duration,
            is_free=event.is_free,
            price_kgs=event.price_kgs,
            description=event.description,
            poster_key=await images.add_image(event.poster),
            age_limit=event.age_limit,
            status=occurrence.status,
        )
        await add_missing_record(session, EVENTS, slug, data)


async def reschedule_past_events(session: AsyncSession, now: datetime) -> None:
    """Once all the demo events that no editor changed have ended, date them from `now`."""
    starts_by_id = {
        derive_id(EVENTS.entity_type, slug): calculate_start(occurrence, now)
        for slug, _event, occurrence in read_occurrences()
    }
    statement = select(Event).where(Event.id.in_(starts_by_id), ~IS_EDITED)
    records = (await session.scalars(statement)).all()
    if any(record.ends_at > now for record in records):
        return
    for record in records:
        data = EventCreate.model_validate(record)
        data.starts_at = starts_by_id[record.id]
        data.ends_at = data.starts_at + (record.ends_at - record.starts_at)
        await update_record(session, EVENTS, record, data, editor_id=None)
