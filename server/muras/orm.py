"""The declarative base and the column types that models have in common."""

import enum
from datetime import datetime
from typing import Annotated
from uuid import UUID, uuid4

from sqlalchemy import DateTime, Double, Enum, MetaData, Text
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import DeclarativeBase, mapped_column

from muras.clock import get_current_time


def list_enum_values(enum_type: type[enum.Enum]) -> list[str]:
    return [member.value for member in enum_type]


def create_empty_translations() -> dict[str, str]:
    return {"ru": "", "ky": "", "en": ""}


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map = {  # noqa: RUF012
        str: Text,
        float: Double,
        datetime: DateTime(timezone=True),
        list[str]: ARRAY(Text),
        dict[str, str]: JSONB,
        # Stored as text, so that a new member needs no migration.
        enum.Enum: Enum(enum.Enum, native_enum=False, length=32, values_callable=list_enum_values),
    }


UuidPrimaryKey = Annotated[UUID, mapped_column(primary_key=True, default=uuid4)]
Timestamp = Annotated[datetime, mapped_column(default=get_current_time)]
Translations = Annotated[dict[str, str], mapped_column(default=create_empty_translations)]
TextList = Annotated[list[str], mapped_column(default=list)]
