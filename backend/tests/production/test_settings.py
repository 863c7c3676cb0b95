import pytest

from nipo.startup import load_settings


@pytest.mark.parametrize(
    ("name", "value"),
    [("NOTIFIER_TOKEN", "clé"), ("NOTIFIER_TOKEN", "key\r"), ("MAIL_PORT", "70000")],
)
def test_startup_refuses_a_value_that_would_fail_each_send(monkeypatch, name, value):
    monkeypatch.setenv(name, value)

    with pytest.raises(SystemExit, match=f"{name}: "):
        load_settings()
