from datetime import datetime
from uuid import UUID

from pydantic import Field

from nipo.schemas.base import Page, ResponseModel


class UndoableImportResponse(ResponseModel):
    id: UUID
    imported_at: datetime
    pupil_count: int
    deletable_count: int = Field(description="The pupils who have no history.")


class UndoableImportPage(Page[UndoableImportResponse]):
    pass


class ImportUndoResponse(ResponseModel):
    deleted_count: int
    kept_count: int
