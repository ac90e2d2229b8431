import unicodedata

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from walkie.schemas.text import normalise_code, normalise_email, normalise_name


@settings(derandomize=True, deadline=None)
@given(st.text(st.characters(exclude_categories=["Cc", "Cs"])))
def test_normalised_name_is_trimmed_and_stable(text):
    name = normalise_name(text)

    assert name == name.strip() == unicodedata.normalize("NFC", name) == normalise_name(name)


@settings(derandomize=True, deadline=None)
@given(st.text("ABCXYZ23789", max_size=8), st.text(" -\t\n\u00a0\u2013\u200b", max_size=2))
def test_case_and_separators_do_not_change_a_code(code, separator):
    assert normalise_code(separator.join(["", *code.lower(), ""])) == code


@pytest.mark.parametrize("typed_code", ["١٢٣٤٥٦", "１２３４５６", "१२३४५६"])
def test_digits_of_any_script_are_accepted(typed_code):
    assert normalise_code(typed_code) == "123456"


def test_international_domain_is_converted_to_ascii():
    assert normalise_email(" Ann+Work@Bücher.example.com ") == "ann+work@xn--bcher-kva.example.com"


def test_address_with_an_encoded_word_is_refused():
    with pytest.raises(ValueError, match="must not contain"):
        normalise_email("=?utf-8?q?other?=@example.com")
