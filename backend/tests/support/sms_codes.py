"""Requests for codes that are sent by SMS."""

import re

from nipo.features.accounts.sms_codes.services import sms_code_queue

PHONE = "+221776543210"
OTHER_PHONE = "+221776543211"


def request_sms_code(client, phone=PHONE, path="/auth/code", **fields):
    response = client.post(path, json={"phone": phone} | fields)
    sms_code_queue.join()
    return response


def read_sms_code(notifier):
    return re.search(r"\d{6}", notifier.sms_messages[-1].body)[0]


def add_account_phone(client, notifier, phone=PHONE):
    request_sms_code(client, phone, "/me/address-code")
    return client.put("/me/address", json={"phone": phone, "code": read_sms_code(notifier)})
