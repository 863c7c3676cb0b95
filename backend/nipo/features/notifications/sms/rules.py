"""SMS segments and limits. One character outside GSM 03.38 cuts a segment from 160 to 70."""

import re
import unicodedata
from math import ceil
from string import ascii_letters, digits

from nipo.rules.names import build_sort_key

DEFAULT_SMS_SEGMENTS_PER_PUPIL = 5
MIN_DEFAULT_SMS_LIMIT = 200
# Texts that people write stop at this share of the limit, which keeps the rest for alerts.
WRITTEN_LIMIT_PERCENTAGE = 80
WARNING_PERCENTAGE = 70

# Each takes two septets.
_EXTENSION_CHARACTERS = frozenset("^{}\\[]~|€")
_GSM_CHARACTERS = _EXTENSION_CHARACTERS.union(
    ascii_letters + digits + "@£$¥èéùìòÇØøÅåΔ_ΦΓΛΩΠΨΣΘΞÆæßÉ !\"#¤%&'()*+,-./:;<=>?¡ÄÖÑÜ§¿äöñüà\n\r"
)
_EQUIVALENTS = {
    character: equivalent
    for equivalent, characters in {
        "'": "‘’ʼʻʾʿ`´ꞌʔ",
        '"': "“”„«»",
        "-": "‐‑–—•",
        "(": "（",
        ")": "）",
        "!": "ǃ",
        "/": "ǀ",
        "//": "ǁ",
        "#": "ǂ",
        "a": "ɑ",
        "d": "ð",
        "e": "ə",
        "g": "ɣ",
        "i": "ɩ",
        "o": "°",
        "sh": "ʃ",
        "u": "ʊ",
        "z": "ʒ",
    }.items()
    for character in characters
}
# Finds V in "LATIN SMALL LETTER V WITH HOOK", and E in "LATIN SMALL LETTER TURNED E".
_BASE_LETTER = re.compile(r"LATIN .*?\b([A-Z])\b")


def calculate_default_sms_limit(pupil_count: int) -> int:
    return max(MIN_DEFAULT_SMS_LIMIT, DEFAULT_SMS_SEGMENTS_PER_PUPIL * pupil_count)


def calculate_written_sms_limit(monthly_limit: int) -> int:
    return monthly_limit * WRITTEN_LIMIT_PERCENTAGE // 100


def is_near_sms_limit(segment_count: int, monthly_limit: int) -> bool:
    return 100 * segment_count >= WARNING_PERCENTAGE * monthly_limit


def is_gsm_text(text: str) -> bool:
    return _GSM_CHARACTERS.issuperset(text)


def count_sms_segments(text: str) -> int:
    """Each segment of a multipart SMS loses 7 septets, or 3 UTF-16 units, to a header."""
    if is_gsm_text(text):
        septet_count = len(text) + sum(character in _EXTENSION_CHARACTERS for character in text)
        return 1 if septet_count <= 160 else ceil(septet_count / 153)
    unit_count = len(text.encode("utf-16-be")) // 2
    return 1 if unit_count <= 70 else ceil(unit_count / 67)


def convert_to_gsm(text: str) -> str:
    """Replace Latin characters that GSM-7 lacks. Text in another script is returned unchanged."""
    converted_text = "".join(map(_convert_character, text))
    return converted_text if is_gsm_text(converted_text) else text


def minimize_sms_segments(text: str) -> str:
    """Keep a person's spelling, unless its conversion to GSM-7 saves a segment."""
    return min(text, convert_to_gsm(text), key=count_sms_segments)


def _convert_character(character: str) -> str:
    if character in _GSM_CHARACTERS:
        return character
    if character.isspace():
        return " "
    equivalent = _EQUIVALENTS.get(character.lower()) or build_sort_key(character)
    if not is_gsm_text(equivalent) and (
        match := _BASE_LETTER.match(unicodedata.name(character, ""))
    ):
        equivalent = match[1].lower()
    return equivalent.capitalize() if character.isupper() else equivalent
