"""SMS segments. One character outside the GSM 03.38 alphabet cuts a segment from 160 to 70."""

from math import ceil
from string import ascii_letters, digits

from nipo.rules.names import build_sort_key

_GSM_CHARACTERS = frozenset(
    ascii_letters + digits + "@£$¥èéùìòÇØøÅåΔ_ΦΓΛΩΠΨΣΘΞÆæßÉ !\"#¤%&'()*+,-./:;<=>?¡ÄÖÑÜ§¿äöñüà\n\r"
)
_PUNCTUATION_EQUIVALENTS = {
    ord(character): equivalent
    for equivalent, characters in {
        " ": "\u00a0\u202f",
        "'": "‘’ʼ",
        '"': "“”«»",
        "-": "‑–—",
        "o": "°",
    }.items()
    for character in characters
}


DEFAULT_SMS_SEGMENTS_PER_PUPIL = 5
MIN_DEFAULT_SMS_LIMIT = 200


def calculate_default_sms_limit(pupil_count: int) -> int:
    return max(MIN_DEFAULT_SMS_LIMIT, DEFAULT_SMS_SEGMENTS_PER_PUPIL * pupil_count)


def is_gsm_text(text: str) -> bool:
    return _GSM_CHARACTERS.issuperset(text)


def count_sms_segments(text: str) -> int:
    """Each segment of a multipart SMS loses 7 GSM-7 characters, or 3 UTF-16 units, to a header."""
    if is_gsm_text(text):
        return 1 if len(text) <= 160 else ceil(len(text) / 153)
    unit_count = len(text.encode("utf-16-be")) // 2
    return 1 if unit_count <= 70 else ceil(unit_count / 67)


def convert_to_gsm(text: str) -> str:
    """Replace Latin characters that GSM-7 lacks. Text in another script is returned unchanged."""
    converted_text = "".join(map(_convert_character, text.translate(_PUNCTUATION_EQUIVALENTS)))
    return converted_text if is_gsm_text(converted_text) else text


def _convert_character(character: str) -> str:
    if character in _GSM_CHARACTERS:
        return character
    equivalent = build_sort_key(character)
    return equivalent.upper() if character.isupper() else equivalent
