from datetime import datetime
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import AfterValidator, Field, model_validator

from walkie import limits
from walkie.models import SosState
from walkie.schemas.base import Identifier, Schema
from walkie.schemas.location import MAX_ACCURACY_M, DeviceTime, create_range_filter
from walkie.schemas.text import normalise_name, normalise_with

SosNote = Annotated[str, Field(max_length=limits.SOS_NOTE_MAX_LENGTH), normalise_with(normalise_name)]


class SosAlertUpdate(Schema):
    """What a sender can add to an alert. An absent field keeps its value."""

    note: SosNote | None = None
    lat: Annotated[float, Field(ge=-90, le=90)] | None = None
    lng: Annotated[float, Field(ge=-180, le=180)] | None = None
    accuracy_m: Annotated[float | None, AfterValidator(create_range_filter(MAX_ACCURACY_M))] = None
    located_at: DeviceTime | None = None
    sent_at: Annotated[DeviceTime | None, Field(description="The device's clock, to correct its times.")] = (
        None
    )

    @model_validator(mode="after")
    def check_position(self) -> Self:
        if (self.lat is None) != (self.lng is None):
            raise ValueError(f"lat and lng must be given together, got lat {self.lat} and lng {self.lng}")
        return self


class SosAlertCreate(SosAlertUpdate):
    id: UUID
    channel_key: Identifier | None = None
    created_at: DeviceTime | None = None


class SosRequest(SosAlertCreate):
    type: Literal["sos"] = "sos"


class SosSender(Schema):
    display_name: str | None
    callsign: str | None
    photo_url: str | None


class SosAlertResponse(Schema):
    """Holds every name that it needs, because its recipient may be connected to another organisation."""

    id: str
    org_id: str
    organisation_name: str
    user_id: str
    sender: SosSender
    channel_key: str | None
    channel_name: str | None
    lat: float | None
    lng: float | None
    accuracy_m: float | None
    located_at: datetime | None
    note: str
    state: SosState
    ack_by: str | None
    ack_by_name: str | None
    acknowledged_at: datetime | None
    resolved_by: str | None
    resolved_by_name: str | None
    closed_at: datetime | None
    created_at: datetime
    received_at: datetime
    cancellable_until: datetime
    updated_at: datetime
    version: int
    server_time: datetime


class SosStateEvent(Schema):
    type: Literal["sos.state"] = "sos.state"
    alert: SosAlertResponse
