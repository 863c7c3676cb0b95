from nipo.models import Base
from tests.support.application import open_system_session


def find_tables_containing(*texts):
    """Return the names of the tables that hold any of texts, in any column and letter case."""
    with open_system_session() as session:
        return {
            table.name
            for table in Base.metadata.sorted_tables
            for row in session.execute(table.select())
            if any(text.casefold() in str(value).casefold() for text in texts for value in row)
        }


def read_all_rows():
    with open_system_session() as session:
        return {
            name: sorted(map(repr, session.execute(table.select())))
            for name, table in Base.metadata.tables.items()
        }
