from typing import Literal

from walkie.schemas.base import Identifier, Schema


class ChannelMoveCreate(Schema):
    channel_id: Identifier


class ChannelMovedEvent(Schema):
    type: Literal["channel.moved"] = "channel.moved"
    channel_key: str
    moved_by: str | None
