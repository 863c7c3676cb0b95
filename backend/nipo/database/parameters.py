"""Bind parameters of the statements that are built once, at import."""

from uuid import UUID

from sqlalchemy import BindParameter, Date, bindparam

SCHOOL_IDS: BindParameter[UUID] = bindparam("school_ids", expanding=True)
CLASS_IDS: BindParameter[UUID] = bindparam("class_ids", expanding=True)
PUPIL_IDS: BindParameter[UUID] = bindparam("pupil_ids", expanding=True)
# Named after the fields of DateRange.
START_DATE = bindparam("start_date", type_=Date())
END_DATE = bindparam("end_date", type_=Date())
