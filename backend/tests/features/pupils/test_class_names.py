import pytest

from nipo.features.pupils.classes.rules import build_class_sort_key


@pytest.mark.parametrize(
    "names",
    [
        ["6e A", "6ème B", "5e A", "3e C", "2de A", "1re L", "Tle S"],
        ["Form 2", "form 3", "Form 10"],
        ["1A", "1E", "2A", "2E"],
    ],
)
def test_classes_sort_by_ascending_level(names):
    keys = [build_class_sort_key(name) for name in names]

    assert keys == sorted(set(keys))
