from datetime import date
from enum import StrEnum, auto
from uuid import UUID

from apiflask.fields import UploadFile
from pydantic import Field

from nipo.features.imports.rules.columns import ImportField
from nipo.features.imports.rules.dates import DateOrder
from nipo.features.imports.rules.rows import ImportErrorCode
from nipo.rules.enums import Gender
from nipo.schemas.base import RequestModel, ResponseModel


class ImportRowStatus(StrEnum):
    VALID = auto()
    INVALID = auto()
    DUPLICATE = auto()


class PupilImportCreate(RequestModel):
    file: UploadFile
    class_id: UUID
    dry_run: bool
    date_order: DateOrder | None = None


class ImportRowResponse(ResponseModel):
    line_number: int
    status: ImportRowStatus
    last_name: str
    first_name: str
    gender: Gender | None
    birth_date: date | None
    parent_phone: str | None
    errors: dict[ImportField, ImportErrorCode]
    invalid_values: dict[ImportField, str] = Field(description="The text of each field in errors.")


class PupilImportResponse(ResponseModel):
    created_count: int = Field(description="0 in a dry run.")
    sheet_name: str | None
    has_phone_column: bool
    date_order: DateOrder
    is_date_order_ambiguous: bool
    rows: list[ImportRowResponse]
