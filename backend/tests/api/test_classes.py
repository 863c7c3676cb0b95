from uuid import uuid4

from tests.support.factories import create_class


def build_class_payload(school, **overrides):
    return {"school_id": str(school.id), "name": "6e A", "level": "6e", "year": 2026} | overrides


def list_names(response):
    return [item["name"] for item in response.json["items"]]


def test_create_class_trims_the_name(admin_client, school):
    response = admin_client.post("/classes", json=build_class_payload(school, name="  6e A "))

    assert (response.status_code, response.json["name"]) == (201, "6e A")


def test_create_class_returns_422_for_a_blank_name(admin_client, school):
    response = admin_client.post("/classes", json=build_class_payload(school, name="  "))

    assert (response.status_code, response.json["fields"]) == (422, {"name": "string_too_short"})


def test_create_class_returns_403_for_a_teacher(teacher_client, school):
    response = teacher_client.post("/classes", json=build_class_payload(school))

    assert response.status_code == 403


def test_update_class_keeps_omitted_fields(admin_client, class_group):
    response = admin_client.patch(f"/classes/{class_group.id}", json={"name": "6e B"})

    assert (response.json["name"], response.json["level"]) == ("6e B", "6e")


def test_update_class_returns_403_for_a_missing_id(admin_client):
    response = admin_client.patch(f"/classes/{uuid4()}", json={"name": "6e B"})

    assert response.status_code == 403


def test_list_classes_continues_from_the_cursor(admin_client, school):
    for name in ("Form C", "form a", "Fórm B"):
        create_class(school, name)

    first_page = admin_client.get("/classes?limit=2")
    cursor = first_page.json["next_cursor"]
    second_page = admin_client.get("/classes", query_string={"limit": 2, "cursor": cursor})

    assert (list_names(first_page), list_names(second_page)) == (["form a", "Fórm B"], ["Form C"])
