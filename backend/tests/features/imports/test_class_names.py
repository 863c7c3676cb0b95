import pytest

from nipo.features.imports.rules.class_names import build_class_key, extract_level


@pytest.mark.parametrize(
    ("name", "other_name", "is_same"),
    [
        ("6e A", "6ème-A", True),
        ("6e A", "6A", True),
        ("1ère S2", "1re S 2", True),
        ("Form 1 East", "FORM 1EAST", True),
        ("9e", "9a", False),
        ("1e 1", "11", False),
    ],
)
def test_build_class_key_ignores_only_spelling(name, other_name, is_same):
    assert (build_class_key(name) == build_class_key(other_name)) == is_same


@pytest.mark.parametrize(
    ("name", "expected_level"),
    [("6e A", "6e"), ("2nde C", "2nde"), ("Form 1 East", "Form 1"), ("9e", "9"), ("Tle D", "Tle")],
)
def test_extract_level_drops_the_stream(name, expected_level):
    assert extract_level(name) == expected_level
