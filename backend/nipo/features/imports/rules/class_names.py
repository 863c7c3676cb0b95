"""Class names as files spell them."""

import re

from nipo.rules.names import build_sort_key

_LONG_ORDINAL = re.compile(r"^([1-6]) ?(i?eme|ere|nde|re\b|de\b)")
_ORDINAL_BEFORE_STREAM = re.compile(r"^([1-6])e(?=\W|\d|\w$)")
_LEVEL = re.compile(
    r"[1-6] ?(i?[eè]me|[eè]re|nde)|[1-6](re|de|e)(?!\w\w)|\D*\d+|\S+", re.IGNORECASE
)
_GENERIC_SHEET_NAME = re.compile(
    r"((work)?sheet|feuil|page|table|data|donnees|export|(class ?)?list"
    r"|eleve|pupil|student|learner|timetable|emploi|edt)"
)
_TITLED_CLASS_NAME = re.compile(
    r"(((class ?)?liste?|classe|[eé]l[eè]ves|pupils|students|learners"
    r"|timetable|emploi du temps|edt|des?|la|of)[\W_]+)+"
    r"(?P<class_name>(\d\d? ?[^\W\d]|(form|grade|year|class|std|[fjs][hs]*)\W?\d|tle|terminale).*)",
    re.IGNORECASE,
)


def build_class_key(name: str) -> str:
    """Return the same key for "6e A", "Classe de 6ÈME A" and "6A"."""
    text = re.sub("^classe (de )?", "", build_sort_key(name))
    text = _LONG_ORDINAL.sub(r"\1e", text)
    text = _ORDINAL_BEFORE_STREAM.sub(r"\1 ", text)
    return re.sub(r"\W", "", re.sub(r"(?<=\d)\W+(?=\d)", "_", text))


def extract_level(class_name: str) -> str:
    """Return "6e" for "6e A", and "Form 1" for "Form 1 East"."""
    match = _LEVEL.match(class_name)
    return match[0] if match else class_name


def extract_sheet_class_name(sheet_name: str) -> str:
    """Return "6e A" for "6e A" or "Liste 6e A", and "" for "Sheet1" or "Liste 2026"."""
    if match := _TITLED_CLASS_NAME.fullmatch(sheet_name):
        return match["class_name"]
    return "" if _GENERIC_SHEET_NAME.match(build_sort_key(sheet_name)) else sheet_name
