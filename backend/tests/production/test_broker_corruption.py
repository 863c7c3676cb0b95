from concurrent.futures import ThreadPoolExecutor

from tests.support.deployment import WORKER_COMMAND


def test_running_worker_logs_the_path_of_a_corrupt_broker(deployment, gateway, submit_absence):
    submit_absence(deployment.start_server())
    broker_path = deployment.settings.broker_path

    with ThreadPoolExecutor() as executor:
        worker_result = executor.submit(deployment.run_command, *WORKER_COMMAND)
        gateway.receive_request()
        with broker_path.open("r+b") as broker_file:
            broker_file.write(b"corrupt" * 10_000)
        _, output = worker_result.result()

    assert f"{broker_path} cannot be read" in output
