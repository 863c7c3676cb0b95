"""Builds and uploads pupil lists."""

from io import BytesIO

from openpyxl import Workbook

HEADER = "last_name,first_name,gender,birth_date,parent_phone"


def build_csv(*lines):
    return "\n".join([HEADER, *lines]).encode()


def build_workbook(rows_by_sheet_name, active_index=0):
    workbook = Workbook()
    workbook.remove(workbook.active)
    for sheet_name, rows in rows_by_sheet_name.items():
        worksheet = workbook.create_sheet(sheet_name)
        for row in rows:
            worksheet.append(row)
    workbook.active = active_index
    output = BytesIO()
    workbook.save(output)
    return output.getvalue()


def upload_file(client, class_group, content, **fields):
    form = {"file": (BytesIO(content), "pupils"), "class_id": class_group.id, "dry_run": "true"}
    return client.post("/pupils/import", data=form | fields)
