"""Settings from the environment and from server/.env. env.example documents each one."""

from pathlib import Path
from typing import Annotated, Literal, Self
from urllib.parse import urlsplit

from pydantic import AfterValidator, BeforeValidator, Field, FilePath, HttpUrl, SecretStr, model_validator
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

SERVER_DIRECTORY = Path(__file__).resolve().parent.parent
DEFAULT_DATABASE_URL = "postgresql://walkie:walkie@127.0.0.1:5432/walkie"

SETTING_GROUPS = (
    ("tls_cert_file", "tls_key_file"),
    ("smtp_host", "mail_from"),
    ("smtp_username", "smtp_password"),
    ("push_gateway_url", "push_gateway_secret"),
    ("google_client_id", "google_client_secret"),
    ("apple_client_id", "apple_team_id", "apple_key_id", "apple_private_key_file"),
    ("oidc_issuer", "oidc_client_id", "oidc_client_secret"),
)


def validate_base_url(url: str) -> str:
    parts = urlsplit(url)
    if parts.scheme not in ("http", "https") or not parts.hostname:
        raise ValueError(f"must be an http:// or https:// URL, got {url!r}")
    return url.rstrip("/")


def split_list(value: object) -> object:
    return [item.strip() for item in value.split(",") if item.strip()] if isinstance(value, str) else value


def get_origin(url: str) -> str:
    parts = urlsplit(url)
    return f"{parts.scheme}://{parts.netloc}"


BaseUrl = Annotated[str, AfterValidator(validate_base_url)]


class DatabaseSettings(BaseSettings):
    model_config = SettingsConfigDict(
        env_file=SERVER_DIRECTORY / ".env", env_ignore_empty=True, extra="ignore", hide_input_in_errors=True
    )

    database_url: str = Field(default=DEFAULT_DATABASE_URL, pattern=r"^postgres(ql)?://")


class Settings(DatabaseSettings):
    session_secret: SecretStr = Field(min_length=32)
    public_url: BaseUrl
    web_app_url: BaseUrl | None = None
    extra_web_origins: Annotated[list[BaseUrl], NoDecode, BeforeValidator(split_list)] = []
    app_scheme: str = "pushtalkwalkie"

    redis_url: str | None = Field(default=None, pattern=r"^(rediss?|unix)://")

    host: str = "127.0.0.1"
    port: int = Field(default=8000, ge=0, le=65535)
    tls_cert_file: FilePath | None = None
    tls_key_file: FilePath | None = None
    trusted_proxies: str = "127.0.0.1"
    log_level: Literal["debug", "info", "warning", "error"] = "info"
    metrics_host: str = "127.0.0.1"
    metrics_port: int | None = Field(default=None, ge=1, le=65535)
    upload_directory: Path = SERVER_DIRECTORY / "uploads"

    smtp_host: str | None = None
    smtp_port: int = Field(default=587, ge=1, le=65535)
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    mail_from: str | None = None

    push_gateway_url: HttpUrl | None = None
    push_gateway_secret: SecretStr | None = Field(default=None, min_length=32)

    google_client_id: str | None = None
    google_client_secret: SecretStr | None = None
    apple_client_id: str | None = None
    apple_team_id: str | None = None
    apple_key_id: str | None = None
    apple_private_key_file: FilePath | None = None
    oidc_issuer: BaseUrl | None = None
    oidc_client_id: str | None = None
    oidc_client_secret: SecretStr | None = None
    oidc_display_name: str = "Single sign-on"

    @model_validator(mode="after")
    def validate_groups(self) -> Self:
        for group in SETTING_GROUPS:
            missing_names = [name.upper() for name in group if getattr(self, name) is None]
            if 0 < len(missing_names) < len(group):
                group_names = ", ".join(name.upper() for name in group)
                raise ValueError(f"{group_names} must be set together; missing {', '.join(missing_names)}")
        return self

    @property
    def web_url(self) -> str:
        """The base URL of the browser app, which invite links point to."""
        return self.web_app_url or self.public_url

    @property
    def web_origins(self) -> list[str]:
        """The browser origins that may call the API and receive sign-in redirects."""
        return [get_origin(url) for url in (self.web_url, *self.extra_web_origins)]
