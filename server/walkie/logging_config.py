import logging
import sys
import traceback

import structlog
from structlog.typing import ExcInfo, Processor

ERROR_CODE_ATTRIBUTES = ("errno", "sqlstate")


def format_traceback(exc_info: ExcInfo) -> str:
    """Return the stack, type and code of an exception and of its causes, newest first.

    Messages are left out: those of PostgreSQL, Pydantic and smtplib quote the values that they refuse.
    """
    errors = [exc_info[1]]
    while (cause := errors[-1].__cause__ or errors[-1].__context__) and cause not in errors:
        errors.append(cause)
    return "\nCaused by: ".join(map(_format_error, errors))


def _format_error(error: BaseException) -> str:
    frames = "".join(traceback.format_tb(error.__traceback__))
    codes = [f" {name}={code}" for name in ERROR_CODE_ATTRIBUTES if (code := getattr(error, name, None))]
    return f"Traceback (most recent call last):\n{frames}{type(error).__name__}{''.join(codes)}"


def _keep_first_line(record: logging.LogRecord) -> bool:
    record.msg = str(record.msg).partition("\n")[0]
    return True


def configure_logging(level: str, *, is_json: bool) -> None:
    """Send this package's logs and those of libraries to standard error in one format."""
    shared_processors: list[Processor] = [
        structlog.stdlib.add_log_level,
        structlog.processors.TimeStamper(fmt="iso"),
    ]
    renderers: list[Processor] = (
        [structlog.processors.ExceptionRenderer(format_traceback), structlog.processors.JSONRenderer()]
        if is_json
        else [structlog.dev.ConsoleRenderer(colors=sys.stderr.isatty())]
    )
    structlog.configure(
        processors=[*shared_processors, structlog.stdlib.ProcessorFormatter.wrap_for_formatter],
        logger_factory=structlog.stdlib.LoggerFactory(),
        wrapper_class=structlog.stdlib.BoundLogger,
    )
    handler = logging.StreamHandler()
    handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(
            foreign_pre_chain=shared_processors,
            processors=[structlog.stdlib.ProcessorFormatter.remove_processors_meta, *renderers],
        )
    )
    logging.basicConfig(handlers=[handler], level=level.upper(), force=True)
    logging.getLogger("walkie").setLevel(level.upper())
    # At debug level, libraries log tokens, socket messages and the GPS tags of photos.
    logging.getLogger().setLevel(max(logging.INFO, logging.getLogger().level))
    # These log every job run and request.
    for name in ("alembic", "apscheduler", "authlib", "httpcore2", "httpx2"):
        logging.getLogger(name).setLevel(logging.WARNING)
    # The further lines of an event loop's error report quote the exception's message.
    logging.getLogger("asyncio").addFilter(_keep_first_line)
    # Uvicorn logs each socket handshake with the client's IP address, even without an access log.
    logging.getLogger("uvicorn.error").addFilter(lambda record: '"WebSocket %s"' not in str(record.msg))
