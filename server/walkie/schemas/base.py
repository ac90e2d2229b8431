from typing import Annotated, Generic, TypeVar

from pydantic import BaseModel, ConfigDict, Field
from pydantic.alias_generators import to_camel

IDENTIFIER_PATTERN = r"^[A-Za-z0-9_-]{1,64}$"

Identifier = Annotated[str, Field(pattern=IDENTIFIER_PATTERN)]

ItemT = TypeVar("ItemT")


class Schema(BaseModel):
    """A request or response body: snake_case in Python, camelCase in JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel, validate_by_name=True, serialize_by_alias=True, from_attributes=True
    )


class ItemList(Schema, Generic[ItemT]):
    items: list[ItemT]


class FieldError(Schema):
    field: str
    code: str
    message: str


class ErrorResponse(Schema):
    code: str
    message: str
    fields: list[FieldError] | None = None
