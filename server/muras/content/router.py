from fastapi import APIRouter, Depends

from muras.accounts.dependencies import get_current_editor
from muras.articles.editor_router import router as articles_router
from muras.content.editor_queries import count_records
from muras.content.kinds import ARTICLES, EVENTS, TOURS, VENUES
from muras.content.schemas import EditorCounts
from muras.database import DatabaseSession
from muras.events.editor_router import router as events_router
from muras.tours.editor_router import router as tours_router
from muras.venues.editor_router import router as venues_router

router = APIRouter(prefix="/editor", tags=["editor"], dependencies=[Depends(get_current_editor)])


@router.get("/counts")
async def get_editor_counts(session: DatabaseSession) -> EditorCounts:
    return EditorCounts(
        venues=await count_records(session, VENUES),
        events=await count_records(session, EVENTS),
        tours=await count_records(session, TOURS),
        articles=await count_records(session, ARTICLES),
    )


for kind_router in (venues_router, events_router, tours_router, articles_router):
    router.include_router(kind_router)
