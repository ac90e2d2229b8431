import math
from collections.abc import Callable
from datetime import UTC, datetime
from typing import Annotated, Any, Literal, Self

from pydantic import (
    AfterValidator,
    Field,
    ValidationError,
    ValidatorFunctionWrapHandler,
    WrapValidator,
    model_validator,
)

from walkie.limits import LOCATION_BATCH_MAX_FIXES
from walkie.schemas.base import Schema

MAX_ACCURACY_M = 1_000_000
MAX_SPEED_MPS = 400


def discard_invalid(value: object, validate: ValidatorFunctionWrapHandler) -> object:
    try:
        return validate(value)
    except ValidationError:
        return None


def create_range_filter(maximum: float) -> Callable[[float | None], float | None]:
    """Return a validator that maps sentinels (-1, NaN) and values above `maximum` to None."""
    return lambda value: value if value is not None and 0 <= value <= maximum else None


DeviceTime = Annotated[
    datetime, AfterValidator(lambda time: time if time.tzinfo else time.replace(tzinfo=UTC))
]


class FixUpload(Schema):
    """A fix as a device reports it. Without `recordedAt` it counts as taken on arrival."""

    lat: Annotated[float, Field(ge=-90, le=90, strict=True)]
    lng: Annotated[float, Field(ge=-180, le=180, strict=True)]
    accuracy_m: float | None = None
    speed_mps: Annotated[float | None, AfterValidator(create_range_filter(MAX_SPEED_MPS))] = None
    heading_deg: Annotated[float | None, AfterValidator(create_range_filter(360))] = None
    battery_level: Annotated[float | None, AfterValidator(create_range_filter(1))] = None
    recorded_at: DeviceTime | None = None

    @model_validator(mode="after")
    def check_position(self) -> Self:
        if self.lat == 0 and self.lng == 0:
            raise ValueError("lat 0 and lng 0 is the position of a receiver without a fix")
        # Android reports an unknown accuracy as 0; iOS marks an invalid position with a negative one.
        if not self.accuracy_m or math.isnan(self.accuracy_m):
            self.accuracy_m = None
        elif not 0 < self.accuracy_m <= MAX_ACCURACY_M:
            raise ValueError(f"accuracyM must be between 0 and {MAX_ACCURACY_M}, got {self.accuracy_m}")
        return self


class LocationUpload(Schema):
    fixes: Annotated[
        list[Annotated[FixUpload | None, WrapValidator(discard_invalid)]],
        Field(max_length=LOCATION_BATCH_MAX_FIXES, description="An unusable fix is skipped."),
    ]
    sent_at: Annotated[DeviceTime | None, Field(description="The device's clock, to correct its times.")] = (
        None
    )
    sharing_stopped_at: DeviceTime | None = None


class LocationUploadResponse(Schema):
    accepted_count: int
    rejected_count: int


class LocationFixResponse(Schema):
    user_id: str
    org_id: str
    lat: float
    lng: float
    accuracy_m: float | None
    speed_mps: float | None
    heading_deg: float | None
    battery_level: float | None
    recorded_at: datetime
    is_low_accuracy: bool


class LatestFixResponse(LocationFixResponse):
    is_sharing: bool


class LatestFixList(Schema):
    items: list[LatestFixResponse]
    server_time: datetime


class LocationRequest(LocationUpload):
    """The socket's form of an upload: a batch in `fixes`, or the fields of one fix beside `type`."""

    type: Literal["loc"] = "loc"
    request_id: Annotated[str, Field(max_length=64)] | None = None

    @model_validator(mode="before")
    @classmethod
    def wrap_single_fix(cls, data: Any) -> Any:
        if isinstance(data, dict) and "fixes" not in data and "lat" in data:
            # A lone fix has no batch to protect, so its sender is told what is wrong with it.
            return {**data, "fixes": [FixUpload.model_validate(data)]}
        return data


class LocationAcknowledgement(Schema):
    type: Literal["loc.ack"] = "loc.ack"
    request_id: str


class LocationEvent(Schema):
    type: Literal["loc"] = "loc"
    fixes: list[LatestFixResponse]
    server_time: datetime
