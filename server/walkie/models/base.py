import secrets
from datetime import datetime
from enum import StrEnum
from typing import Any, ClassVar

from sqlalchemy import DateTime, Enum, MetaData, Text
from sqlalchemy.orm import DeclarativeBase


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {str: Text, datetime: DateTime(timezone=True)}


def create_enum_type(enum_class: type[StrEnum], name: str) -> Enum:
    """Return a PostgreSQL enum type that stores the values of `enum_class`, not its member names."""
    return Enum(enum_class, name=name, values_callable=lambda members: [member.value for member in members])


def generate_id(prefix: str) -> str:
    return f"{prefix}_{secrets.token_hex(10)}"
