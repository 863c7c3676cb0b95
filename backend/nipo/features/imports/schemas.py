"""The request and response fields that every import has."""

from typing import Annotated

from apiflask.fields import UploadFile
from pydantic import Field, Json

from nipo.features.imports.rules.columns import ImportField
from nipo.features.imports.rules.values import ImportErrorCode, ImportRowStatus
from nipo.schemas.base import RequestModel, ResponseModel
from nipo.schemas.fields import NORMALIZED_NAME, ShortText

_MAX_FIELD_COLUMN_COUNT = 10

_Headers = Annotated[list[ShortText], Field(max_length=_MAX_FIELD_COLUMN_COUNT)]


class RowCorrection(RequestModel):
    sheet_name: str | None = None
    line_number: int
    values: dict[ImportField, Annotated[ShortText, NORMALIZED_NAME]]


class ImportCreate(RequestModel):
    file: UploadFile
    dry_run: bool
    columns: Json[dict[ImportField, _Headers]] | None = Field(
        default=None,
        description="The headers that feed a field, in place of the recognized ones. With it, "
        "a dry run reports table.missing_fields instead of the error columns_missing.",
    )
    corrections: Json[list[RowCorrection]] | None = Field(
        default=None, description="Texts that replace those of the file."
    )


class ImportColumnResponse(ResponseModel):
    header: str
    sample: str


class ImportTableResponse(ResponseModel):
    available_columns: list[ImportColumnResponse]
    columns: dict[ImportField, list[str]] = Field(description="The headers that feed each field.")
    missing_fields: list[ImportField]
    sheet_names: list[str]
    skipped_sheet_names: list[str]


class BaseRowResponse(ResponseModel):
    sheet_name: str | None
    line_number: int
    status: ImportRowStatus
    errors: dict[ImportField, ImportErrorCode]
    invalid_values: dict[ImportField, str] = Field(description="The text of each field in errors.")


class BaseImportResponse(ResponseModel):
    created_count: int = Field(description="0 in a dry run.")
    updated_count: int = Field(description="0 in a dry run.")
    table: ImportTableResponse
