from uuid import UUID

from pydantic import Field

from nipo.features.imports.schemas import BaseImportResponse, BaseRowResponse, ImportCreate


class StaffImportCreate(ImportCreate):
    school_id: UUID
    skip_updates: bool = False


class StaffRowResponse(BaseRowResponse):
    full_name: str
    phone: str | None
    member_id: UUID | None = Field(description="The teacher of that name, if the school has one.")
    previous_phone: str | None


class StaffImportResponse(BaseImportResponse):
    rows: list[StaffRowResponse]
