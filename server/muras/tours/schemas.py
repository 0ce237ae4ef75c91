from typing import Annotated
from uuid import UUID

from pydantic import Field

from muras.schemas import LocalizedText, Schema

Yaw = Annotated[
    float, Field(ge=-180, le=180, description="Degrees to the right of the center column")
]


class Hotspot(Schema):
    to_scene_id: UUID
    yaw: Yaw
    pitch: float = Field(ge=-90, le=90, description="Degrees above the horizon")


class Scene(Schema):
    id: UUID
    title: LocalizedText
    panorama_key: str
    initial_yaw: Yaw
    hotspots: list[Hotspot]


class Tour(Schema):
    id: UUID
    venue_id: UUID
    venue_name: LocalizedText
    scenes: list[Scene]
