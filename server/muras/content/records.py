"""Applies validated input to records. Nothing here runs a query, so an import can batch it."""

from typing import Any
from uuid import UUID, uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from muras.clock import get_current_time
from muras.content.inputs import ContentInput
from muras.content.kinds import ContentKind, ContentRecord, RecordT
from muras.content.models import AuditAction, AuditEntry
from muras.content.search_words import build_search_text
from muras.errors import ApplicationError, ErrorCode

ACTIONS_BY_NEW_STATUS = {
    "published": AuditAction.PUBLISHED,
    "unpublished": AuditAction.UNPUBLISHED,
    "cancelled": AuditAction.CANCELLED,
}


def derive_columns(data: ContentInput) -> dict[str, Any]:
    columns = {"missing_languages": data.list_missing_languages(), "updated_at": get_current_time()}
    if terms := data.list_search_terms():
        return {**columns, "search_text": build_search_text(terms)}
    return columns


def check_version(record: ContentRecord, version: int) -> None:
    if version != record.version:
        message = f"The record is at version {record.version}, but version {version} was edited"
        raise ApplicationError(ErrorCode.STALE_VERSION, message)


def find_changes(record: ContentRecord, data: ContentInput) -> dict[str, Any]:
    """Return the new value of each column that `data` would change."""
    columns = data.dump_columns()
    return {name: value for name, value in columns.items() if getattr(record, name) != value}


def add_record(
    session: AsyncSession,
    kind: ContentKind[RecordT],
    data: ContentInput,
    editor_id: UUID | None,
    record_id: UUID | None = None,
) -> RecordT:
    record = kind.model(id=record_id or uuid4(), **data.dump_columns(), **derive_columns(data))
    entry = AuditEntry(
        entity_type=kind.entity_type,
        entity_id=record.id,
        editor_id=editor_id,
        action=AuditAction.CREATED,
    )
    session.add_all([record, entry])
    return record


def change_record(
    session: AsyncSession,
    kind: ContentKind[RecordT],
    record: RecordT,
    data: ContentInput,
    editor_id: UUID | None,
) -> list[str]:
    """Return the changed columns. With none, the version and the audit stay as they are."""
    changes = find_changes(record, data)
    if not changes:
        return []
    for name, value in {**changes, **derive_columns(data), "version": record.version + 1}.items():
        setattr(record, name, value)
    entry = AuditEntry(
        entity_type=kind.entity_type,
        entity_id=record.id,
        editor_id=editor_id,
        action=ACTIONS_BY_NEW_STATUS.get(changes.get("status", ""), AuditAction.UPDATED),
        changed_fields=list(changes),
    )
    session.add(entry)
    return list(changes)
