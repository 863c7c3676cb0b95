"""The columns of a pupil list, and the sheets that an import into one class reads."""

from collections.abc import Sequence

from nipo.features.imports.rules.class_names import build_class_key
from nipo.features.imports.rules.columns import (
    CLASS_PATTERN,
    PHONE_PATTERN,
    ColumnRule,
    ImportField,
    Layout,
    build_name_rules,
)
from nipo.features.imports.rules.headers import SheetTable

_PARENT = "(parent|guardian|tuteur|tutrice|mother|father|pere|mere|responsable)s?"
_PARENT_PHONE = f"parent:({_PARENT})*({PHONE_PATTERN}|(n|no|num|numero|number)({_PARENT})*)"
_UNATTRIBUTED_PHONE = rf"(?!own|\w*(personn?[ae]l|person?$))({PHONE_PATTERN})"

PUPIL_LAYOUT: Layout = {
    ImportField.CLASS_NAME: ColumnRule(
        [f"(pupil:)?{CLASS_PATTERN}|classeactuelle|currentclass", "form|grade"],
        extra_pattern="stream|arm",
    ),
    **build_name_rules("pupil:"),
    ImportField.GENDER: ColumnRule(
        ["(pupil:)?(gender|sexe?|genre)(fm|mf|fg|gf)?", "fm|mf|fg|gf"], is_required=True
    ),
    ImportField.BIRTH_DATE: ColumnRule(
        [
            "(pupil:)?(birth(date|day)|date(place)?birth|dob|date(lieu)?naiss(ance)?|ddn)"
            "|nee?s?lea?",
            "born(on)?|naissance|anneenaiss(ance)?|yearbirth|birthyear|yob|nee?s?(en|vers)",
        ],
        is_required=True,
    ),
    ImportField.PARENT_PHONE: ColumnRule(
        [_PARENT_PHONE, _UNATTRIBUTED_PHONE], takes_every_match=True, separator=" / "
    ),
    ImportField.REGISTRATION_NUMBER: ColumnRule(
        [
            "(pupil:)?((n|no|num|numero)?(matricule|mle)|matr?"
            "|(registration|reg|admission|adm)(number|num|no))",
            "pupil:(id|number|no|numero|code|identifiant)|adm|upi|lin|ine|ien|identifiant",
        ]
    ),
}


def filter_class_sheets(class_name: str, tables: Sequence[SheetTable]) -> list[SheetTable]:
    """Return the class's own sheet, else those with a class column, else the one left open."""
    class_key = build_class_key(class_name)
    return (
        [table for table in tables if build_class_key(table.class_name) == class_key]
        or [table for table in tables if ImportField.CLASS_NAME in table.column_indexes]
        or [max(tables, key=lambda table: table.sheet.is_active)]
    )
