"""The columns of a timetable with one lesson a row, and of FET's CSV export."""

from nipo.features.imports.rules.columns import (
    CLASS_PATTERN,
    TEACHER_PATTERN,
    ColumnRule,
    ImportField,
    Layout,
)

TIMETABLE_LAYOUT: Layout = {
    # FET's header is "Students Sets".
    ImportField.CLASS_NAME: ColumnRule(
        [f"{CLASS_PATTERN}|pupil:sets?", "form|grade|pupil:"], extra_pattern="stream|arm"
    ),
    ImportField.GROUP_NAME: ColumnRule(["(sub|sous)?groupe?s?(name)?"]),
    ImportField.DAY: ColumnRule(["(week)?days?|dayweek|jours?(semaine)?"], is_required=True),
    ImportField.HOUR: ColumnRule(
        [
            "(heure)?debut|start(s|time)?|from",
            "horaires?|times?|heures?|hours?|creneau",
            "periode?|seance",
        ],
        extra_pattern="(heure)?fin|end(s|time)?|to",
        separator="-",
        is_required=True,
    ),
    ImportField.SUBJECT: ColumnRule(
        ["subjects?|matieres?|disciplines?", "course?|lesson"], is_required=True
    ),
    ImportField.TEACHER_NAME: ColumnRule(
        [f"(nom|name)?({TEACHER_PATTERN})(name)?"], is_required=True
    ),
    ImportField.ROOM: ColumnRule(["(class)?rooms?|salles?|venue|local"]),
    ImportField.ACTIVITY_ID: ColumnRule(["activityid"]),
}
