from tests.support.application import application_under_test


def run_command(*arguments, **options):
    runner = application_under_test.get().test_cli_runner()
    return runner.invoke(args=list(map(str, arguments)), catch_exceptions=False, **options)
