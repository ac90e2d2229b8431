import re

from pydantic import SecretStr, field_validator

from walkie.settings import Settings

SECRET_MIN_DISTINCT_CHARACTERS = 8
PLACEHOLDER_PATTERN = re.compile(r"change.?me|development|example|password", re.IGNORECASE)


class ProductionSettings(Settings):
    """Refuses values that are acceptable only on a developer's machine."""

    @field_validator("session_secret", "push_gateway_secret")
    @classmethod
    def validate_secret_strength(cls, secret: SecretStr | None) -> SecretStr | None:
        if secret is not None:
            value = secret.get_secret_value()
            if len(set(value)) < SECRET_MIN_DISTINCT_CHARACTERS or PLACEHOLDER_PATTERN.search(value):
                raise ValueError("is repetitive or a placeholder; generate it with `openssl rand -hex 32`")
        return secret

    @field_validator("public_url", "web_app_url")
    @classmethod
    def validate_https(cls, url: str | None) -> str | None:
        if url is not None and not url.lower().startswith("https://"):
            raise ValueError(f"must be an https:// URL, got {url!r}")
        return url
