from tests.support.imports import HEADER, build_workbook, upload_file
from tests.support.responses import get_error


def test_import_refuses_a_small_workbook_with_megabytes_of_text(admin_client, class_group):
    content = build_workbook({"6e A": [HEADER.split(","), *[["a" * 32_000]] * 300]})

    assert get_error(upload_file(admin_client, class_group, content)) == (413, "workbook_too_large")
