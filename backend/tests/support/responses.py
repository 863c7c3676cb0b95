"""Readers of API responses."""


def read_json(response):
    assert response.status_code < 300, response.json
    return response.json


def get_error(response):
    return response.status_code, response.json["code"]


def list_items(client, path, **query):
    return read_json(client.get(path, query_string=query or None))["items"]


def list_values(client, path, field_name, **query):
    return [item[field_name] for item in list_items(client, path, **query)]
