"""The texts of the district return's CSV file."""

from nipo.rules.enums import Language
from nipo.rules.outcomes import MIN_DISCLOSED_PUPIL_COUNT

FILE_NAME_PREFIXES = {Language.ENGLISH: "district_return", Language.FRENCH: "releve_des_ecoles"}

CSV_HEADERS = {
    Language.ENGLISH: (
        *("EMIS code", "School", "City", "From", "To"),
        *("Enrolment, girls", "Enrolment, boys"),
        *("Attendance, girls (%)", "Attendance, boys (%)"),
        *("Chronically absent, girls", "Chronically absent, boys"),
        *("Cases, girls", "Cases, boys"),
        *("Dropouts, girls", "Dropouts, boys"),
        *("Returned, girls", "Returned, boys"),
        *("Rolls taken", "Rolls expected", "Lessons not held"),
    ),
    Language.FRENCH: (
        *("Code SIGE", "École", "Ville", "Du", "Au"),
        *("Effectif, filles", "Effectif, garçons"),
        *("Présence, filles (%)", "Présence, garçons (%)"),
        *("Absentéisme, filles", "Absentéisme, garçons"),
        *("Dossiers, filles", "Dossiers, garçons"),
        *("Abandons, filles", "Abandons, garçons"),
        *("Retours, filles", "Retours, garçons"),
        *("Appels faits", "Appels attendus", "Cours non assurés"),
    ),
}


def format_disclosed_count(count: int | None) -> str:
    return f"<{MIN_DISCLOSED_PUPIL_COUNT}" if count is None else str(count)
