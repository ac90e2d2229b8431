"""The production entry point: `python -m walkie.main`."""

import structlog

from walkie.adapters import create_adapters
from walkie.application import create_app
from walkie.logging_config import configure_logging
from walkie.production_settings import ProductionSettings
from walkie.server import run_server
from walkie.startup import load_settings, require_current_schema

logger = structlog.get_logger()


def main() -> None:
    settings = load_settings(ProductionSettings)
    configure_logging(settings.log_level, is_json=True)
    adapters = create_adapters(settings)
    if adapters.mail_sender is None and not adapters.oidc_clients:
        logger.warning("nobody can sign in until SMTP_HOST or an OpenID Connect provider is set")
    if adapters.push_sender is None:
        logger.warning("closed apps get no SOS or call notifications until PUSH_GATEWAY_URL is set")
    require_current_schema(settings)
    run_server(create_app(settings, adapters), settings)


if __name__ == "__main__":
    main()
