"""Session tokens, push tokens and mailed codes."""

import re

from tests.support import factories


def get_client_token(client):
    return client.environ_base["HTTP_AUTHORIZATION"].removeprefix("Bearer ")


def create_token(user_id):
    return get_client_token(factories.create_client(user_id))


def build_headers(token):
    return {"Authorization": f"Bearer {token}"}


def put_push_token(client, push_token="device-token", **fields):
    return client.put("/me/push-token", json={"push_token": push_token} | fields)


def read_mailed_code(mail_messages):
    return re.search(r"\d{6}", mail_messages[-1].body)[0]
