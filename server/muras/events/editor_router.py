from typing import Annotated

from fastapi import APIRouter, Query

from muras.accounts.dependencies import CurrentEditor
from muras.content.editor_queries import fetch_editor_record, list_editor_records
from muras.content.kinds import EVENTS
from muras.content.saving import create_record, lock_record, update_record
from muras.content.schemas import EditorListPage, EditorListQuery
from muras.database import DatabaseSession
from muras.events import service
from muras.events.editor_schemas import (
    EditorEvent,
    EditorEventPage,
    EventCopies,
    EventCreate,
    EventUpdate,
)
from muras.parameters import NewRecordId, PathId

router = APIRouter(prefix="/events")


@router.get("")
async def list_editor_events(
    query: Annotated[EditorListQuery, Query()], session: DatabaseSession
) -> EditorListPage:
    return await list_editor_records(session, EVENTS, query)


@router.post("", status_code=201)
async def create_event(
    data: EventCreate,
    session: DatabaseSession,
    editor: CurrentEditor,
    record_id: NewRecordId = None,
) -> EditorEvent:
    event = await create_record(session, EVENTS, data, editor.id, record_id)
    return await fetch_editor_record(session, EVENTS, event.id, EditorEvent)


@router.get("/{id}")
async def get_editor_event(event_id: PathId, session: DatabaseSession) -> EditorEvent:
    return await fetch_editor_record(session, EVENTS, event_id, EditorEvent)


@router.put("/{id}")
async def update_event(
    event_id: PathId, data: EventUpdate, session: DatabaseSession, editor: CurrentEditor
) -> EditorEvent:
    event = await lock_record(session, EVENTS, event_id, data.version)
    await update_record(session, EVENTS, event, data, editor.id)
    return await fetch_editor_record(session, EVENTS, event_id, EditorEvent)


@router.post("/{id}/copies", status_code=201)
async def copy_event(
    event_id: PathId, data: EventCopies, session: DatabaseSession, editor: CurrentEditor
) -> EditorEventPage:
    """Repeat an event at other start times. Times at which it already takes place are skipped."""
    copies = await service.copy_event(session, event_id, data.start_times, editor.id)
    items = [await fetch_editor_record(session, EVENTS, copy.id, EditorEvent) for copy in copies]
    return EditorEventPage(items=items, next_cursor=None)
