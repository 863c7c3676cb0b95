import csv
import gzip
from datetime import date, time, timedelta
from io import StringIO

import pytest

from nipo.database.session import db
from nipo.features.reports.exports.queries import DATES_PER_BATCH
from tests.support.dates import TODAY
from tests.support.factories import (
    create_client,
    create_member,
    create_parent_link,
    create_pupil,
    create_roll,
    create_slot,
    create_taught_class,
    create_user,
)
from tests.support.pupils import move_pupil, patch_pupil
from tests.support.responses import FORBIDDEN, VALIDATION_FAILED, get_error
from tests.support.schools import patch_school

PATH = "/exports/attendance"


def read_export_lines(client, **query):
    return client.get(PATH, query_string=query).data.decode("utf-8-sig").splitlines()


def read_export_column(client, header, **query):
    content = client.get(PATH, query_string=query).data.decode("utf-8-sig")
    return [row[header] for row in csv.DictReader(StringIO(content))]


def create_recorded_pupil(school, class_name, first_name):
    class_group, slot = create_taught_class(school, class_name)
    pupil = create_pupil(class_group, first_name)
    create_roll(slot, TODAY)
    return pupil


def create_daily_rolls(slot, day_count):
    dates = [TODAY - timedelta(days=age) for age in reversed(range(day_count))]
    for day in dates:
        create_roll(slot, day)
    return dates


def test_english_export_has_a_row_for_each_record(admin_client, pupil, slot):
    create_roll(slot, date(2027, 2, 11), late=[pupil])
    create_roll(slot, date(2027, 2, 18), absent=[pupil])
    create_roll(slot, TODAY, excused=[pupil])

    assert read_export_lines(admin_client) == [
        "School,Class,Last name,First name,Gender,Date,Start,End,Subject,Status,Excused"
        ",Pupil number",
        "Collège Baobab,6e A,Diallo,Fatou,F,2027-02-11,08:00,09:00,Mathematics,Late,,",
        "Collège Baobab,6e A,Diallo,Fatou,F,2027-02-18,08:00,09:00,Mathematics,Absent,No,",
        "Collège Baobab,6e A,Diallo,Fatou,F,2027-02-25,08:00,09:00,Mathematics,Absent,Yes,",
    ]


def test_export_defaults_to_the_language_of_the_account(school, pupil, slot):
    create_roll(slot, TODAY, absent=[pupil])
    official = create_member(school, "official", user_id=create_user(language="fr").id)

    assert read_export_lines(create_client(official.user_id)) == [
        "École;Classe;Nom;Prénom;Sexe;Date;Début;Fin;Matière;Statut;Justifiée;Matricule",
        "Collège Baobab;6e A;Diallo;Fatou;F;25/02/2027;08:00;09:00;Mathematics;Absence;Non;",
    ]


def test_french_pupil_totals_have_a_decimal_comma(admin_client, pupil, slot):
    patch_pupil(admin_client, pupil, registration_number="K24A17")
    create_roll(slot, date(2027, 2, 11), late=[pupil])
    create_roll(slot, date(2027, 2, 18), absent=[pupil])
    create_roll(slot, TODAY, excused=[pupil])

    assert read_export_lines(admin_client, granularity="pupil", language="fr") == [
        "École;Classe;Nom;Prénom;Sexe;Cours;Absences;Absences justifiées;Retards;Présence (%)"
        ";Matricule",
        "Collège Baobab;6e A;Diallo;Fatou;F;3;2;1;1;33,3;K24A17",
    ]


def test_export_is_a_utf8_attachment_with_a_byte_order_mark(admin_client):
    response = admin_client.get(f"{PATH}?period=month")

    assert response.data.startswith(b"\xef\xbb\xbfSchool,")
    assert response.content_type == "text/csv; charset=utf-8"
    assert "attendance_2027-02-01_2027-02-28.csv" in response.headers["Content-Disposition"]


def test_export_is_compressed_for_a_client_that_accepts_gzip(admin_client, pupil, slot):
    create_roll(slot, TODAY)

    response = admin_client.get(PATH, headers={"Accept-Encoding": "gzip"})

    assert b"Fatou" in gzip.decompress(response.data)


@pytest.mark.parametrize(
    ("query", "expected_dates"),
    [
        ({"period": "week"}, ["2027-02-25"]),
        ({"period": "month"}, ["2027-02-01", "2027-02-25"]),
        ({"period": "month", "date": "2027-01-10"}, ["2027-01-02", "2027-01-31"]),
        ({"period": "term"}, ["2027-01-31", "2027-02-01", "2027-02-25"]),
    ],
)
def test_export_covers_the_requested_period(admin_client, pupil, slot, query, expected_dates):
    for day in (date(2027, 1, 2), date(2027, 1, 31), date(2027, 2, 1), TODAY):
        create_roll(slot, day)

    assert read_export_column(admin_client, "Date", **query) == expected_dates


def test_batches_cover_each_date_once(admin_client, pupil, slot):
    dates = create_daily_rolls(slot, 2 * DATES_PER_BATCH + 1)

    assert read_export_column(admin_client, "Date") == [day.isoformat() for day in dates]


def test_export_holds_no_connection_between_chunks(app, admin_client, pupil, slot):
    create_daily_rolls(slot, DATES_PER_BATCH + 1)
    with app.app_context():
        pool = db.engine.pool

    connection_counts = [pool.checkedout() for _ in admin_client.get(PATH).iter_encoded()]

    assert connection_counts == [0, 0, 0]


@pytest.mark.parametrize("granularity", ["record", "pupil"])
def test_no_name_becomes_a_formula(admin_client, school, teacher, granularity):
    patch_school(admin_client, school, name="=A1")
    class_group, _ = create_taught_class(school, "=B1")
    create_pupil(class_group, "=D1", "=C1")
    create_roll(create_slot(class_group, teacher, subject="=E1", start=time(7)), TODAY)

    _, line = read_export_lines(admin_client, granularity=granularity)

    assert line.startswith("'=A1,'=B1,'=C1,'=D1,")
    assert ",=" not in line


def test_moved_pupils_records_stay_with_their_class(admin_client, school, pupil, slot):
    new_class, new_slot = create_taught_class(school, "6e B")
    create_roll(slot, date(2027, 2, 18), absent=[pupil])
    move_pupil(admin_client, pupil, new_class)
    create_roll(new_slot, TODAY)

    assert read_export_column(admin_client, "Status", class_id=slot.class_id) == ["Absent"]
    assert read_export_column(admin_client, "Status", class_id=new_class.id) == ["Present"]


def test_teacher_exports_own_classes_without_their_child(
    teacher_client, teacher, school, pupil, slot
):
    create_roll(slot, TODAY)
    child = create_recorded_pupil(school, "5e B", "Awa")
    create_parent_link(create_member(school, "parent", user_id=teacher.user_id), child)

    assert read_export_column(teacher_client, "First name") == ["Fatou"]


def test_official_exports_every_assigned_school_by_default(
    official_client, official, school, other_school
):
    create_member(other_school, "official", user_id=official.user_id)
    create_recorded_pupil(school, "6e A", "Awa")
    create_recorded_pupil(other_school, "2nde", "Binta")

    assert read_export_column(official_client, "First name") == ["Awa", "Binta"]
    assert read_export_column(official_client, "First name", school_id=other_school.id) == ["Binta"]


def test_export_returns_403_for_a_parent(parent_client):
    assert get_error(parent_client.get(PATH)) == FORBIDDEN


def test_export_returns_403_for_another_school(admin_client, other_school):
    assert get_error(admin_client.get(f"{PATH}?school_id={other_school.id}")) == FORBIDDEN


def test_export_returns_403_for_another_teachers_class(teacher_client, class_group):
    assert get_error(teacher_client.get(f"{PATH}?class_id={class_group.id}")) == FORBIDDEN


@pytest.mark.parametrize(
    "query", ["period=year", "language=sw", "granularity=day", "date=9999-12-31"]
)
def test_export_returns_422_for_an_invalid_query(admin_client, query):
    assert get_error(admin_client.get(f"{PATH}?{query}")) == VALIDATION_FAILED
