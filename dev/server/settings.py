from typing import Annotated, Literal, Self

from pydantic import BeforeValidator, Field, SecretStr, model_validator
from pydantic_settings import NoDecode

from walkie.settings import BaseUrl, Settings, split_list


class DevSettings(Settings):
    """The production settings, with defaults that point at Expo and the local stand-ins."""

    seed_demo_data: bool = True

    session_secret: SecretStr = SecretStr("development-secret-that-protects-nothing")
    public_url: str = ""
    web_app_url: BaseUrl | None = "http://localhost:8081"
    extra_web_origins: Annotated[list[BaseUrl], NoDecode, BeforeValidator(split_list)] = Field(
        default=["http://127.0.0.1:8081"]
    )

    smtp_host: str | None = "127.0.0.1"
    smtp_port: int = 1025
    smtp_security: Literal["starttls", "tls", "none"] = "none"
    mail_from: str | None = "Push Talk Walkie <walkie@example.com>"

    oidc_issuer: BaseUrl | None = "http://127.0.0.1:9400"
    oidc_client_id: str | None = "walkie"
    oidc_client_secret: SecretStr | None = SecretStr("development")

    @model_validator(mode="after")
    def set_default_public_url(self) -> Self:
        scheme = "https" if self.tls_cert_file else "http"
        self.public_url = self.public_url.rstrip("/") or f"{scheme}://127.0.0.1:{self.port}"
        return self
