"""Builds and uploads imported files."""

import json
from io import BytesIO
from zipfile import ZIP_DEFLATED, ZipFile, ZipInfo

from openpyxl import Workbook

HEADER = "last_name,first_name,gender,birth_date,parent_phone"
ANY_IMPORT_FILE = (
    b"class,last_name,first_name,gender,birth_date,day,time,subject,teacher\n"
    b"6e A,Sy,Awa,F,2014-04-03,Monday,15:00-16:00,Music,M. Faye"
)


def build_csv(*lines):
    return "\n".join([HEADER, *lines]).encode()


def read_archive(content):
    with ZipFile(BytesIO(content)) as archive:
        return {name: archive.read(name) for name in archive.namelist()}


def build_archive(parts):
    output = BytesIO()
    with ZipFile(output, "w") as archive:
        for name, part in parts.items():
            archive.writestr(ZipInfo(name), part, ZIP_DEFLATED)
    return output.getvalue()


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
    parts = read_archive(output.getvalue())
    # It holds the current time, which would change a seeded test's input on each run.
    del parts["docProps/core.xml"]
    return build_archive(parts)


def post_import(client, path, content, **fields):
    form = {
        name: json.dumps(value) if isinstance(value, dict | list) else value
        for name, value in fields.items()
    }
    return client.post(path, data={"file": (BytesIO(content), "list"), "dry_run": "true"} | form)


def upload_file(client, class_group, content, **fields):
    return post_import(client, "/pupils/import", content, class_id=class_group.id, **fields)


def list_row_values(body, field_name):
    return [row[field_name] for row in body["rows"]]
