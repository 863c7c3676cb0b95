from datetime import date
from uuid import UUID

from pydantic import Field

from nipo.features.imports.pupils.rules.dates import DateOrder
from nipo.features.imports.pupils.rules.full_names import NameOrder
from nipo.features.imports.rules.columns import ImportField
from nipo.features.imports.schemas import BaseImportResponse, BaseRowResponse, ImportCreate
from nipo.features.pupils.classes.schemas import SchoolYear
from nipo.rules.enums import Gender
from nipo.schemas.base import ResponseModel


class PupilImportCreate(ImportCreate):
    id: UUID | None = Field(default=None, description="The import_id, the same at each retry.")
    class_id: UUID | None = None
    school_id: UUID | None = Field(
        default=None, description="Without class_id, the file names the classes."
    )
    class_year: SchoolYear | None = Field(default=None, description="The year of new classes.")
    date_order: DateOrder | None = None
    name_order: NameOrder | None = None
    letter_g_gender: Gender | None = None
    skip_updates: bool = False


class ExistingPupilResponse(ResponseModel):
    id: UUID
    class_name: str
    withdrawn: bool


class ImportRowResponse(BaseRowResponse):
    class_name: str
    last_name: str
    first_name: str
    gender: Gender | None
    birth_date: date | None
    is_birth_date_approximate: bool
    parent_phone: str | None
    registration_number: str | None
    existing_pupil: ExistingPupilResponse | None
    previous_values: dict[ImportField, str] = Field(
        description="The stored value of each field that an update changes."
    )


class PupilImportResponse(BaseImportResponse):
    import_id: UUID | None = Field(description="Identifies the created pupils, for an undo.")
    sheet_name: str | None = Field(description="The first of table.sheet_names.")
    has_phone_column: bool
    date_order: DateOrder
    is_date_order_ambiguous: bool
    name_order: NameOrder | None = Field(description="null when no name is split by order.")
    has_letter_g: bool
    letter_g_gender: Gender | None = Field(description='What the gender "G" was read as.')
    new_class_names: list[str]
    rows: list[ImportRowResponse]
