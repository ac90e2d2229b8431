"""Gives every failure the `{code, message}` shape."""

from collections.abc import Mapping

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException

from walkie.errors import DomainError, InvalidFieldError, InvalidSessionError, RateLimitedError
from walkie.schemas.base import ErrorResponse, FieldError

HTTP_ERROR_CODES = {404: "not_found", 405: "method_not_allowed", 413: "request_too_large"}


def create_error_response(
    status_code: int, error: ErrorResponse, headers: Mapping[str, str] | None = None
) -> JSONResponse:
    return JSONResponse(error.model_dump(exclude_none=True), status_code, headers)


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(DomainError)
    async def handle_domain_error(request: Request, error: DomainError) -> JSONResponse:
        body = ErrorResponse(code=error.code, message=error.message)
        headers = {}
        if isinstance(error, InvalidFieldError):
            body.fields = [FieldError(field=error.field, code="invalid", message=error.message)]
        elif isinstance(error, InvalidSessionError):
            headers["WWW-Authenticate"] = "Bearer"
        elif isinstance(error, RateLimitedError):
            headers["Retry-After"] = str(error.retry_after_s)
        return create_error_response(error.status_code, body, headers)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(request: Request, error: RequestValidationError) -> JSONResponse:
        fields = [
            FieldError(
                field=".".join(map(str, item["loc"][1:] or item["loc"])),
                code=item["type"],
                message=item["msg"],
            )
            for item in error.errors()
        ]
        message = "; ".join(f"{field.field}: {field.message}" for field in fields)
        return create_error_response(
            422, ErrorResponse(code=InvalidFieldError.code, message=message, fields=fields)
        )

    @app.exception_handler(HTTPException)
    async def handle_http_error(request: Request, error: HTTPException) -> JSONResponse:
        body = ErrorResponse(
            code=HTTP_ERROR_CODES.get(error.status_code, "bad_request"), message=error.detail
        )
        return create_error_response(error.status_code, body, error.headers)

    # Starlette re-raises after this handler, so Uvicorn still logs the traceback.
    @app.exception_handler(Exception)
    async def handle_unexpected_error(request: Request, error: Exception) -> JSONResponse:
        return create_error_response(
            500, ErrorResponse(code="internal_error", message="internal server error")
        )
