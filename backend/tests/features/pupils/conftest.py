import pytest

from tests.support.factories import create_class


@pytest.fixture
def other_class(school):
    return create_class(school, "6e B")


@pytest.fixture
def next_class(school):
    return create_class(school, "5e A", level="5e", year=2027)
