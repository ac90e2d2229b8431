"""Upgrades the database's schema: `python -m walkie.migrate`."""

from walkie.settings import DatabaseSettings
from walkie.startup import load_settings, prepare_database

if __name__ == "__main__":
    prepare_database(load_settings(DatabaseSettings))
    print("The database's schema is up to date.")
