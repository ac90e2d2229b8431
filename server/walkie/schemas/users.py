from datetime import datetime
from typing import Any

from pydantic import Field

from walkie.schemas.base import Schema
from walkie.schemas.text import DisplayName, LanguageTag, OptionalCallsign


class ProfileUpdate(Schema):
    display_name: DisplayName
    callsign: OptionalCallsign = None


class LanguageUpdate(Schema):
    language: LanguageTag


class UserResponse(Schema):
    id: str
    email: str | None
    display_name: str | None
    callsign: str | None
    language: str = Field(description="The language of mail and push notifications.")
    photo_url: str | None = Field(description="Relative to the API's address. Needs the bearer token.")
    created_at: datetime
    deletion_requested_at: datetime | None


class AccountExport(Schema):
    exported_at: datetime
    user: UserResponse
    photo_jpeg_base64: str | None
    records: dict[str, list[dict[str, Any]]] = Field(description="The user's rows, by table.")
