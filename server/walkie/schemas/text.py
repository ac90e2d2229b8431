"""Field types that accept text as people type or paste it."""

import unicodedata
from collections.abc import Callable
from typing import Annotated

from email_validator import EmailNotValidError, validate_email
from pydantic import AfterValidator, BeforeValidator, Field
from pydantic_core import PydanticCustomError

from walkie import limits

# Control characters and unpaired surrogates. PostgreSQL cannot store NUL or a surrogate.
FORBIDDEN_CATEGORIES = {"Cc", "Cs"}
# Spaces, format characters and combining marks show nothing by themselves.
INVISIBLE_CATEGORIES = {"Zs", "Cf", "Mn"}
# Spaces, dashes, and the zero-width characters that pasting brings along.
SEPARATOR_CATEGORIES = {"Zs", "Zl", "Zp", "Pd", "Cc", "Cf"}


def normalise_name(text: str) -> str:
    """Return `text` in NFC, trimmed, with whitespace collapsed. Invisible text becomes empty."""
    name = unicodedata.normalize("NFC", " ".join(text.split()))
    categories = {unicodedata.category(character) for character in name}
    if categories & FORBIDDEN_CATEGORIES:
        raise PydanticCustomError("control_character", "must not contain control characters")
    return "" if categories <= INVISIBLE_CATEGORIES else name


def normalise_code(text: str) -> str:
    """Return `text` in upper case, without separators, and with the digits of any script in ASCII."""
    return "".join(
        str(unicodedata.decimal(character, character))
        for character in unicodedata.normalize("NFKC", text).upper()
        if unicodedata.category(character) not in SEPARATOR_CATEGORIES
    )


def normalise_email(text: str) -> str:
    """Return the address in lower case, with its domain in ASCII, which every mail server accepts."""
    try:
        address = validate_email(text.strip(), check_deliverability=False, allow_smtputf8=False)
    except EmailNotValidError as error:
        raise PydanticCustomError("email_invalid", "{reason}", {"reason": str(error)}) from error
    # Mail software decodes an RFC 2047 encoded word, and would deliver to a different address.
    if "=?" in address.local_part:
        raise PydanticCustomError("email_invalid", "must not contain '=?'")
    return f"{address.local_part}@{address.ascii_domain}".lower()


def normalise_with(normalise: Callable[[str], str | None]) -> BeforeValidator:
    """Return a validator that applies `normalise` to strings before their constraints are checked."""
    return BeforeValidator(lambda value: normalise(value) if isinstance(value, str) else value)


DisplayName = Annotated[
    str,
    Field(min_length=limits.DISPLAY_NAME_MIN_LENGTH, max_length=limits.DISPLAY_NAME_MAX_LENGTH),
    normalise_with(normalise_name),
]
OrganisationName = Annotated[
    str, Field(min_length=1, max_length=limits.ORGANISATION_NAME_MAX_LENGTH), normalise_with(normalise_name)
]
ChannelName = Annotated[
    str, Field(min_length=1, max_length=limits.CHANNEL_NAME_MAX_LENGTH), normalise_with(normalise_name)
]
OptionalCallsign = Annotated[
    Annotated[str, Field(max_length=limits.CALLSIGN_MAX_LENGTH, pattern=r"^[A-Z0-9]+$")] | None,
    normalise_with(lambda text: text.strip().upper() or None),
]
TypedCode = Annotated[str, Field(max_length=64), AfterValidator(normalise_code)]
EmailAddress = Annotated[str, Field(max_length=320), AfterValidator(normalise_email)]
OptionalEmailAddress = Annotated[EmailAddress | None, normalise_with(lambda text: text.strip() or None)]
LanguageTag = Annotated[str, Field(max_length=35, pattern=r"^[a-z]{2,3}(-[A-Za-z0-9]{2,8})*$")]
