"""Reads the table in route_access.txt."""

from pathlib import Path

ROLES = ("admin", "teacher", "official", "parent")
COLUMNS = (
    *(("own_school", role) for role in ROLES),
    *(("other_school", role) for role in ROLES),
    ("revoked", "admin"),
)


def _read_expected_statuses():
    statuses_by_route = {}
    for line in Path(__file__).with_suffix(".txt").read_text().splitlines():
        if line and not line.startswith("#"):
            method, path, *statuses = line.replace("|", " ").split()
            statuses_by_route[f"{method} {path}"] = dict(
                zip(COLUMNS, map(int, statuses), strict=True)
            )
    return statuses_by_route


EXPECTED_STATUSES = _read_expected_statuses()


def list_permitted_roles(route):
    return [role for role in ROLES if EXPECTED_STATUSES[route]["own_school", role] != 403]
