from typing import Annotated, Literal

from pydantic import Field

from walkie import limits
from walkie.models import DevicePlatform
from walkie.schemas.base import Identifier, Schema


class DeviceRegistration(Schema):
    token: Annotated[str, Field(min_length=1, max_length=limits.DEVICE_TOKEN_MAX_LENGTH, pattern=r"^[ -~]+$")]
    platform: DevicePlatform


class PushReceipt(Schema):
    """The app has presented this call itself, so its device needs no push of `type`."""

    type: Literal["direct.ringing", "direct.missed"]
    session_id: Identifier
