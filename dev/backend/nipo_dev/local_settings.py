"""Settings of a server that runs on this machine, for development, tests and benchmarks."""

from pathlib import Path

from nipo.settings import Settings

CALLBACK_TOKEN = "a-development-callback-token"


def build_local_settings(data_directory: Path, **overrides: object) -> Settings:
    """Each None keeps an environment variable from selecting a real service."""
    values = {
        "secret_key": "a-development-key-that-protects-nothing",
        "data_directory": data_directory,
        "database_url": None,
        "redis_url": None,
        "notifier_url": None,
        "notifier_config": None,
        "notifier_callback_token": CALLBACK_TOKEN,
        "mail_server": "127.0.0.1",
        "mail_default_sender": "nipo@example.org",
        "mail_username": None,
        "mail_password": None,
        "mail_use_tls": False,
    }
    return Settings.model_validate(values | overrides)
