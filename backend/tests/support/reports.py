"""Builders for the tests of dashboards and analyses."""

from tests.support.factories import create_class, create_member, create_slot


def create_taught_class(school, name="6e A"):
    """Return a class and its slot, which has a teacher of its own."""
    class_group = create_class(school, name)
    return class_group, create_slot(class_group, create_member(school, "teacher", user_id=None))
