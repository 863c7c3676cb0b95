from uuid import uuid4

from nipo.models import Member, User
from tests.support.commands import run_command
from tests.support.factories import create_client, list_rows

EMAIL = "inspector@example.org"


def assign_official(*school_ids):
    return run_command("officials", "assign", EMAIL, "Rokhaya Thiam", *school_ids)


def test_assigned_official_compares_every_school(school, other_school):
    assign_official(school.id, other_school.id)

    [user] = list_rows(User, User.email == EMAIL)
    items = create_client(user.id).get("/analysis/schools").json["items"]
    assert [item["name"] for item in items] == [school.name, other_school.name]


def test_repeated_assignment_adds_no_member(school):
    assign_official(school.id, school.id)
    assign_official(school.id)

    assert [member.role for member in list_rows(Member)] == ["official"]


def test_unknown_school_id_assigns_no_school(school):
    result = assign_official(school.id, uuid4())

    assert "Invalid value for SCHOOL_ID" in result.output
    assert list_rows(Member) == []
