import pytest

from tests.support.dates import TODAY
from tests.support.factories import create_member, create_roll
from tests.support.imports import build_workbook, list_row_values
from tests.support.responses import list_items
from tests.support.schools import patch_school

HEADER = "Classe;Jour;Horaire;Matière;Professeur;Groupe"
FET_HEADER = "Activity Id,Day,Hour,Students Sets,Subject,Teachers,Activity Tags,Room,Comments"
HISTORY = "6e A;Lundi;8h-10h;Histoire;Mme Diémé;"
MUSIC = "6e A;Mardi;8h-9h;Musique;M. Sarr;"


@pytest.fixture
def save_lines(upload_to_school):
    def save_as_admin(*lines, header=HEADER, **fields):
        return upload_to_school("/slots/import", [header, *lines], dry_run="false", **fields)

    return save_as_admin


@pytest.fixture
def list_slot_values(admin_client):
    def list_as_admin(*field_names):
        slots = list_items(admin_client, "/slots")
        return sorted(tuple(slot[name] for name in field_names) for slot in slots)

    return list_as_admin


def test_import_creates_the_missing_class_and_teacher(save_lines, list_slot_values):
    save_lines(HISTORY)

    assert list_slot_values("class_name", "teacher_name", "subject", "weekday", "start", "end") == [
        ("6e A", "Mme Diémé", "Histoire", 1, "08:00", "10:00")
    ]


def test_dry_run_saves_nothing(admin_client, upload_to_school):
    body = upload_to_school("/slots/import", [HEADER, HISTORY])

    assert (len(body["slots"]), list_items(admin_client, "/classes")) == (1, [])


def test_import_matches_names_whatever_their_case_or_accents(save_lines):
    save_lines(HISTORY)

    body = save_lines("6ÈME A;LUNDI;8H-10H;HISTOIRE;MME DIEME;")

    assert list_row_values(body, "status") == ["duplicate"]


def test_import_takes_classes_from_sheet_names(upload_to_school):
    rows = [
        ["Day", "Start", "End", "Subject", "Teacher"],
        ["Mon", "08:00", "08:40", "Art", "Ms Ouma"],
    ]

    body = upload_to_school("/slots/import", build_workbook({"Form 1 East": rows}))

    assert body["new_class_names"] == ["Form 1 East"]


def test_import_creates_groups_that_are_taught_at_once(admin_client, save_lines):
    body = save_lines("4e A;Lundi;8h-9h;Arabe;M. Sy;Arabe", "4e A;Lundi;8h-9h;Latin;M. Ka;Latin")

    groups = list_items(admin_client, "/pupil-groups")
    assert (body["created_count"], {group["name"] for group in groups}) == (2, {"Arabe", "Latin"})


def test_import_combines_one_teachers_subject_in_two_classes(save_lines, list_slot_values):
    save_lines(HISTORY, HISTORY.replace("6e A", "6e B"))

    assert list_slot_values("is_combined") == [(True,), (True,)]


def test_import_combines_with_a_class_outside_the_file(save_lines, list_slot_values):
    save_lines(HISTORY)

    save_lines(HISTORY.replace("6e A", "6e B"))

    assert list_slot_values("is_combined") == [(True,), (True,)]


@pytest.mark.parametrize(
    ("line", "expected_errors"),
    [
        ("6e A;Lundi;9h-11h;Musique;M. Sarr;", {"class_name": "class_overlap"}),
        ("6e A;Lundi;8h-10h;Arabe;M. Sy;Arabe", {"class_name": "class_overlap"}),
        ("6e B;Lundi;9h-10h;Histoire;MME DIEME;", {"teacher_name": "teacher_overlap"}),
        ("6e B;Lundi;8h-10h;Géographie;Mme Diémé;", {"teacher_name": "teacher_overlap"}),
    ],
)
def test_import_names_the_lesson_in_conflict(save_lines, line, expected_errors):
    body = save_lines(HISTORY, line)

    row = body["rows"][1]
    assert (row["errors"], row["conflicting_lesson"]["subject"]) == (expected_errors, "Histoire")
    assert body["created_count"] == 1


def test_class_whose_every_row_is_refused_keeps_its_timetable(save_lines, list_slot_values):
    save_lines(HISTORY, "5e B;Mardi;8h-9h;Latin;M. Ka;")

    body = save_lines("6e A;Mardi;8h-9h;Grec;M. Ka;")

    assert list_row_values(body, "errors") == [{"teacher_name": "teacher_overlap"}]
    assert list_slot_values("subject") == [("Histoire",), ("Latin",)]


def test_import_distinguishes_a_man_and_a_woman_of_one_name(school, save_lines, list_slot_values):
    create_member(school, "teacher", "Faye")

    save_lines("6e A;Lundi;8h-9h;Art;M. Faye;", "6e A;Lundi;9h-10h;SVT;Mme Faye;")

    assert list_slot_values("teacher_name") == [("M. Faye",), ("Mme Faye",)]


def test_import_refuses_a_revoked_teacher(school, save_lines):
    create_member(school, "teacher", display_name="Mme Diémé", active=False)

    assert list_row_values(save_lines(HISTORY), "errors") == [{"teacher_name": "teacher_revoked"}]


def test_second_import_of_a_file_keeps_every_slot(save_lines, list_slot_values):
    lines = [HISTORY, HISTORY.replace("6e A", "6e B"), f"{MUSIC}Chorale"]
    save_lines(*lines)
    slot_ids = list_slot_values("id")

    body = save_lines(*lines)

    assert (body["created_count"], body["updated_count"], body["removed_count"]) == (0, 0, 0)
    assert list_slot_values("id") == slot_ids


def test_import_replaces_the_timetable_of_its_classes_only(save_lines, list_slot_values):
    save_lines(HISTORY, "5e B;Jeudi;8h-9h;Dessin;M. Ka;")

    save_lines(MUSIC)

    assert list_slot_values("subject") == [("Dessin",), ("Musique",)]


def test_import_keeps_the_past_of_a_changed_slot(admin_client, save_lines, pupil, slot):
    create_roll(slot, TODAY)

    save_lines("6e A;Jeudi;8h-9h;Musique;M. Sarr;")

    past_slot = admin_client.get(f"/slots/{slot.id}").json
    [successor] = list_items(admin_client, "/slots")
    assert (past_slot["subject"], past_slot["valid_until"]) == ("Mathematics", "2027-02-25")
    assert (successor["subject"], successor["valid_from"]) == ("Musique", "2027-02-26")


def test_fet_rows_of_one_activity_are_one_slot(save_lines, list_slot_values):
    periods = [
        {"day": "Friday", "hour": "P1", "weekday": 5, "start": "07:30", "end": "08:10"},
        {"day": "Friday", "hour": "P2", "weekday": 5, "start": "08:10", "end": "08:50"},
    ]
    lines = ["7,Friday,P1, 8a,Art,Amutenya,,,", "7,Friday,P2, 8a,Art,Amutenya,,,"]

    save_lines(*lines, header=FET_HEADER, mapping={"periods": periods})

    assert list_slot_values("start", "end") == [("07:30", "08:50")]


def test_fet_period_without_times_is_an_error(save_lines):
    body = save_lines("7,Friday,P1,8a,Art,Amutenya,,,", header=FET_HEADER)

    [period] = body["mapping"]["periods"]
    assert (period["weekday"], period["start"]) == (5, None)
    assert list_row_values(body, "errors") == [{"hour": "hour_unmapped"}]


def test_fet_activity_goes_to_each_class_and_the_first_teacher(save_lines, list_slot_values):
    body = save_lines("7,Friday,8h-9h,8a+8b,Art,Amutenya+Nel,,,", header=FET_HEADER)

    assert list_slot_values("class_name", "teacher_name") == [
        ("8a", "Amutenya"),
        ("8b", "Amutenya"),
    ]
    assert body["co_taught_count"] == 1


def test_fet_row_without_a_student_set_or_a_teacher_is_skipped(save_lines):
    body = save_lines(
        "1,Friday,8h-9h,,Duty,Nel,,,", "2,Friday,8h-9h,8a,Study,,,,", header=FET_HEADER
    )

    assert list_row_values(body, "status") == ["skipped", "skipped"]


def test_mapping_gives_a_student_set_its_class_and_group(save_lines):
    student_sets = [{"name": "8FR", "class_name": "8a", "group_name": "French"}]

    body = save_lines(
        "1,Friday,8h-9h,8FR,French,Nel,,,",
        header=FET_HEADER,
        mapping={"student_sets": student_sets},
    )

    assert body["new_group_names"] == ["8a French"]


def test_import_changes_no_register_slot(admin_client, school, class_group, save_lines):
    response = patch_school(admin_client, school, roll_mode="daily")

    body = save_lines(HISTORY)

    assert (response.json["roll_mode"], body["created_count"], body["removed_count"]) == (
        "daily",
        1,
        0,
    )
