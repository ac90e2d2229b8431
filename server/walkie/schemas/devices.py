from typing import Annotated

from pydantic import Field

from walkie import limits
from walkie.models import DevicePlatform
from walkie.schemas.base import Schema


class DeviceRegistration(Schema):
    token: Annotated[str, Field(min_length=1, max_length=limits.DEVICE_TOKEN_MAX_LENGTH, pattern=r"^[ -~]+$")]
    platform: DevicePlatform
