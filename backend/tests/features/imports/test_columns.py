import pytest

from nipo.features.imports.pupils.rules.layout import PUPIL_LAYOUT
from nipo.features.imports.rules.columns import find_column_indexes


@pytest.mark.parametrize(
    ("field", "other_header", "expected_header"),
    [
        ("full_name", "Nom du père", "NOM"),
        ("last_name", "Father's surname", "Student's surname"),
        ("full_name", "Nom (parent)", "Nom (élève)"),
        ("registration_number", "N°", "N° matricule"),
        ("registration_number", "No.", "Adm. No."),
        ("registration_number", "Student phone number", "Pupil number"),
        ("parent_phone", "Téléphone élève", "Numéro du tuteur"),
        ("parent_phone", "Guardian contact name", "Parent/Guardian Tel"),
        ("first_name", "Prénom du tuteur", "Prénoms de l'élève"),
        ("birth_date", "Place of birth", "Date of birth (DD/MM/YYYY)"),
        ("birth_date", "Date d'inscription", "Date naiss."),
        ("parent_phone", "Student phone", "Parent's phone"),
        ("parent_phone", "Tél. élève", "N° de téléphone du tuteur"),
        ("parent_phone", "Téléphone de l'enfant", "Contact"),
        ("parent_phone", "Child's phone", "Home phone"),
        ("parent_phone", "Tél. personnel", "Tél. famille"),
        ("parent_phone", "Contact person", "Phone"),
        ("parent_phone", "Tél", "Tél maman"),
        ("first_name", "Prénom du père", "Prénom de l'enfant"),
        ("parent_phone", "Parent ID number", "Phone"),
        ("parent_phone", "Emergency contact name", "Contact"),
        ("parent_phone", "Nom du contact", "Numéro du parent"),
    ],
)
def test_find_column_indexes_skips_a_similar_header(field, other_header, expected_header):
    assert find_column_indexes(PUPIL_LAYOUT, [other_header, expected_header], {})[field] == [1]
