"""The development entry point: `python -m dev.server`."""

from dev.server.application import create_dev_app, run_dev_server
from dev.server.settings import DevSettings
from walkie.adapters.clock import SystemClock
from walkie.startup import load_settings

settings = load_settings(DevSettings)
run_dev_server(create_dev_app(settings, SystemClock()), settings)
