from fastapi import APIRouter

from muras.database import ReadConnection
from muras.parameters import PathId
from muras.tours.queries import fetch_tour
from muras.tours.schemas import Tour

router = APIRouter(prefix="/tours", tags=["tours"])


@router.get("/{id}")
async def get_tour(tour_id: PathId, connection: ReadConnection) -> Tour:
    return await fetch_tour(connection, tour_id)
