"""Each case runs in a process of its own, because the logging configuration is global."""

import json
import subprocess
import sys

from walkie.settings import SERVER_DIRECTORY

EMAIL = "ann@example.com"
PREAMBLE = """
import asyncio, logging, sys, structlog
from walkie.logging_config import configure_logging
configure_logging("debug", is_json=True)
email = sys.argv[1]
"""


def read_log(script):
    command = [sys.executable, "-c", PREAMBLE + script, EMAIL]
    return subprocess.run(command, cwd=SERVER_DIRECTORY, capture_output=True, text=True, check=True).stderr


def test_exception_is_logged_with_types_and_codes_but_no_messages():
    log = read_log("""
try:
    raise ValueError(email) from ConnectionRefusedError(111, email)
except ValueError:
    structlog.get_logger("walkie").exception("failed")
""")

    assert EMAIL not in log
    assert "ValueError" in json.loads(log)["exception"]
    assert json.loads(log)["exception"].endswith("ConnectionRefusedError errno=111")


def test_unretrieved_task_exception_is_logged_without_its_message():
    log = read_log("""
future = asyncio.new_event_loop().create_future()
future.set_exception(ValueError(email))
del future
""")

    assert json.loads(log)["event"] == "Future exception was never retrieved"
    assert EMAIL not in log


def test_debug_level_does_not_apply_to_libraries():
    log = read_log("""
logging.getLogger("PIL").debug(email)
structlog.get_logger("walkie.jobs").debug("own message")
""")

    assert json.loads(log)["event"] == "own message"
