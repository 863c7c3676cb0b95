"""The words for a gender, in French and English."""

from collections.abc import Iterable

from nipo.rules.enums import Gender
from nipo.rules.names import build_sort_key

_WORDS = {
    Gender.FEMALE: ["f", "fille", "feminin", "feminine", "fem", "femme", "female", "girl"],
    Gender.MALE: ["m", "b", "h", "garcon", "masculin", "masculine", "masc", "homme", "male", "boy"],
}
_GENDERS_BY_WORD = {word: gender for gender, words in _WORDS.items() for word in words}


def parse_gender(text: str, letter_g_gender: Gender | None) -> Gender | None:
    word = _normalize_word(text)
    return letter_g_gender if word == "g" else _GENDERS_BY_WORD.get(word)


def is_letter_g(text: str) -> bool:
    return _normalize_word(text) == "g"


def detect_letter_g_gender(texts: Iterable[str]) -> Gender | None:
    """Read "G" as garçon beside "F" or "Fille", as girl beside "B" or "Boy", else as neither."""
    words = set(map(_normalize_word, texts))
    is_french, is_english = bool(words & {"f", "fille"}), bool(words & {"b", "boy"})
    if is_french == is_english:
        return None
    return Gender.MALE if is_french else Gender.FEMALE


def _normalize_word(text: str) -> str:
    return build_sort_key(text).removesuffix(".").removesuffix("s")
