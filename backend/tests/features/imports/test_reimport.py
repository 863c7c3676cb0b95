"""Updates by registration number, retries and undo."""

from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import pytest

from nipo.features.imports.pupils import services as import_services
from nipo.models import Pupil, Roll
from tests.support.dates import TODAY
from tests.support.factories import create_roll, list_rows
from tests.support.imports import list_row_values
from tests.support.messages import create_message, create_sms_parent
from tests.support.pupils import list_first_names
from tests.support.responses import list_items, list_values
from tests.support.statements import record_statements

HEADER = "Matricule;Classe;Nom;Prénom;Sexe;Né le;Tél parent"
AWA = "017;6e A;Ba;Awa;F;2013-06-05;781112233"
OMAR = "018;5e B;Sy;Omar;M;2012-01-09;"


@pytest.fixture
def save_lines(upload_to_school):
    def save_as_admin(*lines, **fields):
        return upload_to_school("/pupils/import", [HEADER, *lines], dry_run="false", **fields)

    return save_as_admin


def test_namesakes_with_different_numbers_are_both_saved(save_lines):
    assert save_lines(AWA, AWA.replace("017", "019"))["created_count"] == 2


def test_import_skips_a_pupil_who_was_saved_while_it_waited_for_the_lock(monkeypatch, save_lines):
    def plan_before_concurrent_save(pupil_list):
        plan = plan_import(pupil_list)
        monkeypatch.setattr(import_services, "plan_import", plan_import)
        with ThreadPoolExecutor() as executor:
            executor.submit(save_lines, AWA).result()
        return plan

    plan_import = import_services.plan_import
    monkeypatch.setattr(import_services, "plan_import", plan_before_concurrent_save)

    assert list_row_values(save_lines(AWA), "status") == ["duplicate"]


def test_reimport_updates_the_changed_fields(admin_client, save_lines):
    save_lines(AWA)

    body = save_lines("017;6e B;Bâ;Awa;F;2013-06-05;765554433")

    [item] = list_items(admin_client, "/pupils")
    assert list_row_values(body, "previous_values") == [
        {"class_name": "6e A", "last_name": "Ba", "parent_phone": "+221781112233"}
    ]
    assert (item["class_name"], item["last_name"]) == ("6e B", "Bâ")
    assert item["parent_phone"] == "+221765554433"


def test_reimport_executes_no_statement_per_pupil(admin_client, school, save_lines):
    def count_update_statements(numbers):
        line = "{0};{1};Ba {0};Awa;{2};2013;{3}11122{0}"
        save_lines(*(line.format(number, "6e A", "F", 77) for number in numbers))
        admin_client.post("/sms-parents", json={"school_id": school.id})
        with record_statements() as statements:
            save_lines(*(line.format(number, "5e B", "M", 78) for number in numbers))
            save_lines(*(line.format(number, "6e A", "F", 77) for number in numbers))
        return len(statements)

    save_lines(OMAR)

    assert count_update_statements(range(10, 12)) >= count_update_statements(range(20, 40))


def test_reimport_keeps_one_sms_parent_for_siblings(admin_client, school, save_lines):
    lines = [AWA, f"{OMAR}781112233"]
    save_lines(*lines)
    payload = {"school_id": school.id, "confirmed_phones": ["+221781112233"]}
    admin_client.post("/sms-parents", json=payload)

    save_lines(*(line.replace("781112233", "765554433") for line in lines))

    assert list_values(admin_client, "/members?role=parent", "phone") == ["+221765554433"]


def test_reimport_moves_the_records_of_a_corrected_gender(slot, save_lines):
    save_lines(AWA)
    create_roll(slot, TODAY)

    save_lines(AWA.replace(";F;", ";M;"))

    [roll] = list_rows(Roll)
    assert (roll.girls_record_count, roll.boys_record_count) == (0, 1)


def test_reimport_can_skip_its_updates(admin_client, save_lines):
    save_lines(AWA)

    save_lines(AWA.replace("6e A", "6e B"), skip_updates="true")

    assert [item["name"] for item in list_items(admin_client, "/classes")] == ["6e A"]


def test_reimport_of_less_precise_values_changes_nothing(save_lines):
    save_lines(AWA)

    [row] = save_lines("17;6A;BA;AWA;F;2013;")["rows"]

    assert (row["status"], row["existing_pupil"]["class_name"]) == ("duplicate", "6e A")


def test_reimport_gives_a_number_to_a_pupil_who_has_none(admin_client, save_lines):
    save_lines(AWA.removeprefix("017"))

    save_lines(AWA)

    assert [item["registration_number"] for item in list_items(admin_client, "/pupils")] == ["017"]


def test_reimport_refuses_another_pupils_number(save_lines):
    save_lines(AWA)

    body = save_lines(OMAR.replace("018", "017"))

    assert list_row_values(body, "errors") == [{"registration_number": "number_taken"}]


def test_import_refuses_the_number_of_an_earlier_row(save_lines):
    body = save_lines(AWA, OMAR.replace("018", "017"), AWA)

    assert list_row_values(body, "status") == ["valid", "invalid", "duplicate"]


def test_retry_with_the_same_id_reports_the_first_count(save_lines):
    import_id = uuid4()
    save_lines(AWA, id=import_id)

    assert save_lines(AWA, id=import_id)["created_count"] == 1


def test_undo_deletes_the_pupils_and_classes_of_one_import(admin_client, school, save_lines):
    save_lines(AWA)
    import_id = save_lines(OMAR)["import_id"]

    admin_client.delete(f"/schools/{school.id}/pupil-imports/{import_id}")

    assert list_first_names(admin_client) == ["Awa"]
    assert [item["name"] for item in list_items(admin_client, "/classes")] == ["6e A"]


def test_undo_keeps_a_pupil_who_has_a_record(admin_client, school, slot, save_lines):
    save_lines(AWA, OMAR)
    create_roll(slot, TODAY)
    [item] = list_items(admin_client, f"/schools/{school.id}/pupil-imports")

    body = admin_client.delete(f"/schools/{school.id}/pupil-imports/{item['id']}").json

    assert (item["deletable_count"], body) == (1, {"deleted_count": 1, "kept_count": 1})
    assert list_first_names(admin_client) == ["Awa"]


def test_undo_keeps_a_pupil_who_has_a_case(admin_client, school, save_lines):
    import_id = save_lines(AWA)["import_id"]
    [pupil] = list_items(admin_client, "/pupils")
    admin_client.post("/cases", json={"pupil_id": pupil["id"]})

    admin_client.delete(f"/schools/{school.id}/pupil-imports/{import_id}")

    assert list_first_names(admin_client) == ["Awa"]


def test_undo_keeps_a_pupil_who_has_a_conversation(admin_client, school, save_lines):
    import_id = save_lines(AWA)["import_id"]
    [pupil] = list_rows(Pupil)
    create_message(pupil, create_sms_parent(school, pupil))

    admin_client.delete(f"/schools/{school.id}/pupil-imports/{import_id}")

    assert list_first_names(admin_client) == ["Awa"]
