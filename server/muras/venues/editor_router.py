from typing import Annotated

from fastapi import APIRouter, Query

from muras.accounts.dependencies import CurrentEditor
from muras.content.editor_queries import fetch_editor_record, list_editor_records
from muras.content.kinds import VENUES
from muras.content.saving import create_record
from muras.content.schemas import EditorListPage, EditorListQuery
from muras.database import DatabaseSession
from muras.parameters import NewRecordId, PathId
from muras.venues import service
from muras.venues.editor_schemas import EditorVenue, VenueCreate, VenueUpdate

router = APIRouter(prefix="/venues")


@router.get("")
async def list_editor_venues(
    query: Annotated[EditorListQuery, Query()], session: DatabaseSession
) -> EditorListPage:
    return await list_editor_records(session, VENUES, query)


@router.post("", status_code=201)
async def create_venue(
    data: VenueCreate,
    session: DatabaseSession,
    editor: CurrentEditor,
    record_id: NewRecordId = None,
) -> EditorVenue:
    venue = await create_record(session, VENUES, data, editor.id, record_id)
    return await fetch_editor_record(session, VENUES, venue.id, EditorVenue)


@router.get("/{id}")
async def get_editor_venue(venue_id: PathId, session: DatabaseSession) -> EditorVenue:
    return await fetch_editor_record(session, VENUES, venue_id, EditorVenue)


@router.put("/{id}")
async def update_venue(
    venue_id: PathId,
    data: VenueUpdate,
    session: DatabaseSession,
    editor: CurrentEditor,
    confirm_unpublish: Annotated[bool, Query(alias="confirmUnpublish")] = False,
) -> EditorVenue:
    await service.update_venue(
        session, venue_id, data, editor.id, is_unpublish_confirmed=confirm_unpublish
    )
    return await fetch_editor_record(session, VENUES, venue_id, EditorVenue)
