from typing import Annotated

from fastapi import APIRouter, Query

from muras.accounts.dependencies import CurrentEditor
from muras.content.editor_queries import fetch_editor_record, list_editor_records
from muras.content.kinds import TOURS
from muras.content.schemas import EditorListPage, EditorListQuery
from muras.database import DatabaseSession
from muras.parameters import NewRecordId, PathId
from muras.tours import service
from muras.tours.editor_schemas import EditorTour, TourCreate, TourUpdate

router = APIRouter(prefix="/tours")


@router.get("")
async def list_editor_tours(
    query: Annotated[EditorListQuery, Query()], session: DatabaseSession
) -> EditorListPage:
    return await list_editor_records(session, TOURS, query)


@router.post("", status_code=201)
async def create_tour(
    data: TourCreate, session: DatabaseSession, editor: CurrentEditor, record_id: NewRecordId = None
) -> EditorTour:
    tour = await service.create_tour(session, data, editor.id, record_id)
    return await fetch_editor_record(session, TOURS, tour.id, EditorTour)


@router.get("/{id}")
async def get_editor_tour(tour_id: PathId, session: DatabaseSession) -> EditorTour:
    return await fetch_editor_record(session, TOURS, tour_id, EditorTour)


@router.put("/{id}")
async def update_tour(
    tour_id: PathId, data: TourUpdate, session: DatabaseSession, editor: CurrentEditor
) -> EditorTour:
    await service.update_tour(session, tour_id, data, editor.id)
    return await fetch_editor_record(session, TOURS, tour_id, EditorTour)
