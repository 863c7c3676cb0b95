"""Which clients this server can serve."""

from nipo.errors import UpgradeRequiredError

# Increment it when the app needs something that the previous release's server lacks.
API_VERSION = 2
# Raise it when a change breaks the apps of earlier versions.
MIN_CLIENT_API_VERSION = 1


def validate_client_version(client_version: int) -> None:
    if not MIN_CLIENT_API_VERSION <= client_version <= API_VERSION:
        raise UpgradeRequiredError(
            "server_outdated" if client_version > API_VERSION else "app_outdated",
            f"client_version={client_version} is not in {MIN_CLIENT_API_VERSION}..{API_VERSION}",
        )
