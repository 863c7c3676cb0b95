from nipo.models import User
from tests.support.commands import run_command
from tests.support.factories import list_rows


def test_revoking_an_unknown_creator_fails_and_creates_no_account(app):
    result = run_command("schools", "allow-creator", "--revoke", "typo@example.org")

    assert result.exit_code == 2
    assert "no account has email=typo@example.org" in result.output
    assert list_rows(User) == []
