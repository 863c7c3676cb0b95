import re
from datetime import date

import pytest
from hypothesis import given
from hypothesis import strategies as st

from nipo.features.notifications.sms.rules import convert_to_gsm, is_gsm_text
from nipo.features.notifications.texts.rules import (
    TextKind,
    build_family_content,
    describe_absences,
)
from nipo.rules.enums import Language
from nipo.rules.roll_modes import RollMode
from tests.support.dates import TODAY


def build_message(iso_dates, language="en", text_kind=TextKind.REPEATED_ABSENCE, school_phone=None):
    return build_family_content(
        text_kind,
        Language(language),
        school_name="Collège Baobab",
        school_phone=school_phone,
        first_name="Aïssatou",
        absence_dates=[date.fromisoformat(iso_date) for iso_date in iso_dates],
    )


@pytest.mark.parametrize(
    ("language", "iso_dates", "expected"),
    [
        (
            "en",
            ["2027-02-25", "2027-02-22", "2027-02-23"],
            "Collège Baobab: Aissatou missed lessons on 22, 23 and 25 February. "
            "Please contact the school.",
        ),
        (
            "fr",
            ["2027-07-30", "2027-08-01", "2027-08-02"],
            "Collège Baobab : Aissatou a manqué des cours les 30 juillet, 1er et 2 aout. "
            "Merci de contacter l'école.",
        ),
        (
            "fr",
            ["2027-02-25"],
            "Collège Baobab : Aissatou a manqué des cours le 25 février. "
            "Merci de contacter l'école.",
        ),
    ],
)
def test_sms_contains_the_school_the_first_name_and_the_dates(language, iso_dates, expected):
    assert build_message(iso_dates, language).sms_body == expected


def test_push_keeps_the_accents():
    assert build_message(["2027-08-02"], "fr").push_body == (
        "Aïssatou a manqué des cours le 2 août. Merci de contacter l’école."
    )


def test_message_names_the_latest_five_dates():
    message = build_message([f"2027-02-{day}" for day in range(15, 22)])

    assert "on 17, 18, 19, 20 and 21 February." in message.push_body


@given(st.sets(st.dates(), min_size=1), st.sampled_from(Language), st.sampled_from(TextKind))
def test_sms_is_in_the_gsm_alphabet(dates, language, text_kind):
    assert is_gsm_text(build_message(map(str, dates), language, text_kind, "33 951 00 00").sms_body)


@pytest.mark.parametrize("language", list(Language))
@pytest.mark.parametrize("text_kind", list(TextKind))
def test_sms_with_the_longest_dates_of_a_window_fits_one_segment(language, text_kind):
    iso_dates = ["2027-09-29", "2027-09-30", "2027-10-01", "2027-10-11", "2027-10-12"]

    assert len(build_message(iso_dates, language, text_kind, "33 951 00 00").sms_body) <= 160


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Éloïse N’Diaye", "Éloise N'Diaye"),
        ("Françoise", "Francoise"),
        ("Ọ̀ṣun Kɔfi Ŋolo", "Osun Kofi Nolo"),
        ("«Sacré-Cœur» n°\u00a02 – Thiès", '"Sacré-Coeur" no 2 - Thiès'),
        ("فاطمة, 2 août", "فاطمة, 2 août"),
    ],
)
def test_convert_to_gsm_replaces_latin_characters_only(text, expected):
    assert convert_to_gsm(text) == expected


@pytest.mark.parametrize("language", Language)
@pytest.mark.parametrize("text_kind", TextKind)
def test_text_of_a_school_with_registers_names_no_lesson(text_kind, language):
    text = describe_absences(text_kind, language, "Awa", [TODAY], RollMode.DAILY)

    assert not re.search("lesson|cours", text)
