"""JSON logs on standard output, with one line for each request."""

import logging
import secrets
import sys
import time
import traceback

import structlog
from pydantic_core import to_json
from starlette.types import ASGIApp, Message, Receive, Scope, Send
from structlog.typing import EventDict, ExcInfo, Processor, WrappedLogger

from muras.error_handling import create_error_response


def format_exception(exc_info: ExcInfo) -> str:
    """Return the type and frames of the exception and its causes, but not their messages.

    The messages of PostgreSQL and Pydantic quote the offending values, which can be credentials.
    """
    lines = []
    exception: BaseException | None = exc_info[1]
    while exception:
        reason = f": {exception.strerror}" if isinstance(exception, OSError) else ""
        lines.append(f"{type(exception).__module__}.{type(exception).__qualname__}{reason}\n")
        lines += traceback.format_tb(exception.__traceback__)
        exception = exception.__cause__
    return "".join(lines)


def render_json(_logger: WrappedLogger, _method_name: str, event: EventDict) -> bytes:
    return to_json(event, ensure_ascii=True, fallback=repr)


def configure_logging() -> None:
    """Format both structlog's events and the libraries' standard log records as JSON."""
    processors: list[Processor] = [
        structlog.contextvars.merge_contextvars,
        structlog.processors.add_log_level,
        structlog.processors.TimeStamper(fmt="iso"),
        structlog.processors.ExceptionRenderer(format_exception),
    ]
    structlog.configure(
        processors=[*processors, render_json],
        logger_factory=structlog.BytesLoggerFactory(),
        cache_logger_on_first_use=True,
    )
    handler = logging.StreamHandler(sys.stdout)
    handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(
            processor=structlog.processors.JSONRenderer(), foreign_pre_chain=processors
        )
    )
    logging.basicConfig(handlers=[handler], level=logging.WARNING, force=True)


class RequestLogMiddleware:
    """Gives each request an id and logs its outcome.

    The query string, headers and body are never logged: they hold coordinates and credentials.
    """

    def __init__(self, app: ASGIApp) -> None:
        self.app = app
        self._logger = structlog.get_logger().bind()

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            return await self.app(scope, receive, send)

        request_id = secrets.token_hex(8)
        structlog.contextvars.bind_contextvars(request_id=request_id)
        started_at = time.perf_counter()
        status_code: int | None = None

        async def send_with_request_id(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
                message["headers"] = [*message["headers"], (b"x-request-id", request_id.encode())]
            await send(message)

        try:
            await self.app(scope, receive, send_with_request_id)
        except Exception as exception:
            if status_code is not None:
                raise
            await create_error_response(exception)(scope, receive, send_with_request_id)
        finally:
            self._logger.info(
                "request",
                method=scope["method"],
                path=scope["path"],
                status=status_code,
                duration_ms=round((time.perf_counter() - started_at) * 1000, 1),
            )
        return None
