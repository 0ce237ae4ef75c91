from typing import Any, Self
from uuid import UUID

from pydantic import Field, model_validator

from muras.content.inputs import ContentInput, LocalizedTitle, RecordVersion, check_title
from muras.content.models import ContentStatus
from muras.content.schemas import EditorRecord
from muras.errors import FieldErrorCode
from muras.field_errors import create_rule_error
from muras.schemas import LocalizedText, MediaKey, Schema
from muras.tours.schemas import Hotspot, Tour, Yaw


class SceneInput(Schema):
    id: UUID
    title: LocalizedTitle
    panorama_key: MediaKey
    initial_yaw: Yaw = 0
    hotspots: list[Hotspot] = Field(default_factory=list, max_length=20)


def check_hotspots(field: str, scene: SceneInput, scene_ids: list[UUID]) -> None:
    for index, hotspot in enumerate(scene.hotspots):
        if hotspot.to_scene_id == scene.id or hotspot.to_scene_id not in scene_ids:
            raise create_rule_error(
                f"{field}.hotspots.{index}.toSceneId",
                FieldErrorCode.INVALID_VALUE,
                "A hotspot leads to another scene of the same tour",
            )


class TourCreate(ContentInput):
    venue_id: UUID
    scenes: list[SceneInput] = Field(max_length=50)
    status: ContentStatus = ContentStatus.DRAFT

    @model_validator(mode="after")
    def check_scenes(self) -> Self:
        is_public = self.status is ContentStatus.PUBLISHED
        if is_public and not self.scenes:
            raise create_rule_error("scenes", FieldErrorCode.REQUIRED, "Publishing needs a scene")
        scene_ids = [scene.id for scene in self.scenes]
        for index, scene in enumerate(self.scenes):
            field = f"scenes.{index}"
            if scene.id in scene_ids[:index]:
                message = "Another scene has this id"
                raise create_rule_error(f"{field}.id", FieldErrorCode.INVALID_VALUE, message)
            check_title(f"{field}.title", scene.title, is_public=is_public)
            check_hotspots(field, scene, scene_ids)
        return self

    def dump_columns(self) -> dict[str, Any]:
        scenes = [scene.model_dump(mode="json") for scene in self.scenes]
        return {**super().dump_columns(), "scenes": scenes}

    def list_localized_texts(self) -> list[LocalizedText]:
        return [scene.title for scene in self.scenes]

    def list_media_keys(self) -> dict[str, str]:
        return {
            f"scenes.{index}.panoramaKey": scene.panorama_key
            for index, scene in enumerate(self.scenes)
        }


class TourUpdate(TourCreate):
    status: ContentStatus
    version: RecordVersion


class EditorTour(EditorRecord, Tour):
    status: ContentStatus
