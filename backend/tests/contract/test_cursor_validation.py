import json
from base64 import urlsafe_b64encode
from uuid import uuid4

import pytest

from tests.support.responses import get_error


@pytest.mark.parametrize(
    ("path", "sort_values"),
    [
        ("/analysis/follow-up-priority", [2**31, 0]),
        ("/analysis/follow-up-priority", [str(2**64), 0]),
        ("/alerts", ["yesterday"]),
        ("/alerts", ["0001-01-01T00:00:00+23:00"]),
        ("/classes", ["6e\x00"]),
    ],
)
def test_list_returns_422_for_a_sort_value_out_of_range(admin_client, path, sort_values):
    cursor = urlsafe_b64encode(json.dumps([*sort_values, str(uuid4())]).encode()).decode()

    response = admin_client.get(path, query_string={"cursor": cursor})

    assert get_error(response) == (422, "cursor_invalid")
