"""Normalization of names for storage, sorting and search."""

import unicodedata

import regex

MAX_NAME_LENGTH = 60

# Control, format and ignorable characters, the blank Braille pattern and the object replacement
# character, but no whitespace.
_INVISIBLE_CHARACTERS = regex.compile(
    r"(?V1)[[\p{Cc}\p{Cf}\p{Default_Ignorable_Code_Point}\u2800\ufffc]--\s]"
)

# Punctuation that varies between spellings of one name, and letters that have no Unicode
# decomposition but sort and match as ASCII.
_ASCII_EQUIVALENTS = str.maketrans(
    {
        "'": "",
        "’": "",
        "ʼ": "",
        "-": " ",
        "œ": "oe",
        "æ": "ae",
        "ɓ": "b",
        "ɗ": "d",
        "ɖ": "d",
        "ɛ": "e",
        "ƙ": "k",
        "ŋ": "n",
        "ɲ": "n",
        "ɔ": "o",
        "ƴ": "y",
    }
)


def remove_invisible_characters(text: str) -> str:
    """Remove control, format and ignorable characters, which pasted text can contain."""
    return _INVISIBLE_CHARACTERS.sub("", text)


def normalize_name(name: str) -> str:
    """Return name in NFC, trimmed, with each run of whitespace replaced by one space."""
    return unicodedata.normalize("NFC", " ".join(name.split()))


def build_sort_key(*names: str) -> str:
    """Return the names joined by a space, without letter case, accents or apostrophes."""
    full_name = normalize_name(remove_invisible_characters(" ".join(names)))
    decomposed = unicodedata.normalize("NFKD", full_name).casefold()
    unaccented = "".join(char for char in decomposed if not unicodedata.combining(char))
    return unaccented.translate(_ASCII_EQUIVALENTS)
