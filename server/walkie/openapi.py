"""Prints the OpenAPI document: `python -m walkie.openapi`. Needs no database or environment."""

import json

from pydantic import SecretStr

from walkie.adapters import create_adapters
from walkie.application import create_app
from walkie.settings import Settings


def render_openapi_document() -> str:
    # model_construct reads no environment, so the document is the same on every machine.
    settings = Settings.model_construct(session_secret=SecretStr(""), public_url="http://localhost")
    return json.dumps(create_app(settings, create_adapters(settings)).openapi(), indent=2)


if __name__ == "__main__":
    print(render_openapi_document())
