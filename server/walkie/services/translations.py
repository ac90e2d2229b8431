"""Text that the server shows to users, from walkie/lang/<language>.json."""

import json
from pathlib import Path

DEFAULT_LANGUAGE = "en"
RIGHT_TO_LEFT_LANGUAGES = {"ar"}
FIRST_STRONG_ISOLATE = "\u2068"
POP_DIRECTIONAL_ISOLATE = "\u2069"

CATALOGS: dict[str, dict[str, str]] = {
    path.stem: json.loads(path.read_text(encoding="utf-8"))
    for path in (Path(__file__).parent.parent / "lang").glob("*.json")
}


def select_language(language_tag: str) -> str:
    """Return the supported language for a tag such as `pt-BR`."""
    language = language_tag.partition("-")[0]
    return language if language in CATALOGS else DEFAULT_LANGUAGE


def get_text_direction(language_tag: str) -> str:
    return "rtl" if select_language(language_tag) in RIGHT_TO_LEFT_LANGUAGES else "ltr"


def translate_text(language_tag: str, key: str, **values: object) -> str:
    """Return the text for `key` with its `{placeholders}` replaced by `values`."""
    text = CATALOGS[select_language(language_tag)].get(key) or CATALOGS[DEFAULT_LANGUAGE][key]
    if get_text_direction(language_tag) == "rtl":
        values = {name: _isolate_text(value) for name, value in values.items()}
    return text.format(**values)


def _isolate_text(value: object) -> object:
    """Keep a name in another script from reordering the sentence. Digits stay bare, for code autofill."""
    if isinstance(value, str) and not value.isdecimal():
        return f"{FIRST_STRONG_ISOLATE}{value}{POP_DIRECTIONAL_ISOLATE}"
    return value
