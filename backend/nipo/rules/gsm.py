"""The GSM 03.38 alphabet. One character outside it cuts an SMS segment from 160 to 70."""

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


def is_gsm_text(text: str) -> bool:
    return _GSM_CHARACTERS.issuperset(text)


def convert_to_gsm(text: str) -> str:
    """Replace Latin characters that GSM-7 lacks. Text in another script is returned unchanged."""
    converted_text = "".join(map(_convert_character, text.translate(_PUNCTUATION_EQUIVALENTS)))
    return converted_text if is_gsm_text(converted_text) else text


def _convert_character(character: str) -> str:
    if character in _GSM_CHARACTERS:
        return character
    equivalent = build_sort_key(character)
    return equivalent.upper() if character.isupper() else equivalent
