"""The one error shape of the API, and the handlers that produce it."""

from collections.abc import Mapping

import structlog
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from psycopg.errors import ForeignKeyViolation
from sqlalchemy import exc
from starlette.exceptions import HTTPException

from smultron.core.schemas import ApiModel

MAX_REPORTED_VALIDATION_ERRORS = 10
DATABASE_RETRY_AFTER_SECONDS = 5
DATABASE_OUTAGE_ERRORS = (exc.OperationalError, exc.InterfaceError, exc.TimeoutError)

INVALID_REQUEST_MESSAGE = "Some of the details are not valid."
HTTP_ERRORS = {
    404: ("not_found", "We couldn't find that."),
    405: ("method_not_allowed", "That action isn't possible here."),
    413: ("request_too_large", "That is too much to send at once."),
}

logger = structlog.get_logger()


class ErrorResponse(ApiModel):
    """`message` is written for users; `detail` is technical."""

    code: str
    message: str
    detail: str


class ApiError(Exception):
    """A refusal that is sent to the client as an ErrorResponse."""

    def __init__(
        self,
        status_code: int,
        code: str,
        message: str,
        detail: str,
        headers: Mapping[str, str] | None = None,
    ) -> None:
        super().__init__(detail)
        self.status_code = status_code
        self.code = code
        self.message = message
        self.detail = detail
        self.headers = headers

    def build_response(self) -> JSONResponse:
        # `detail` can quote client input, and UTF-8 cannot encode a lone surrogate.
        detail = self.detail.encode(errors="backslashreplace").decode()
        body = ErrorResponse(code=self.code, message=self.message, detail=detail)
        return JSONResponse(body.model_dump(), self.status_code, self.headers)


def build_http_error(
    status_code: int, detail: str, headers: Mapping[str, str] | None = None
) -> ApiError:
    code, message = HTTP_ERRORS.get(status_code, ("invalid_request", INVALID_REQUEST_MESSAGE))
    return ApiError(status_code, code, message, detail, headers)


def register_error_handlers(app: FastAPI) -> None:
    app.exception_handler(ApiError)(_handle_api_error)
    app.exception_handler(RequestValidationError)(_handle_validation_error)
    app.exception_handler(HTTPException)(_handle_http_error)
    for error_class in DATABASE_OUTAGE_ERRORS:
        app.exception_handler(error_class)(_handle_database_outage)
    app.exception_handler(exc.IntegrityError)(_handle_integrity_error)
    app.exception_handler(Exception)(_handle_unexpected_error)


async def _handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
    return error.build_response()


async def _handle_validation_error(
    _request: Request, error: RequestValidationError
) -> JSONResponse:
    # The rejected values are omitted because they can be passwords.
    detail = "; ".join(
        f"{'.'.join(map(str, item['loc']))}: {item['msg']}"
        for item in error.errors()[:MAX_REPORTED_VALIDATION_ERRORS]
    )
    return build_http_error(422, detail).build_response()


async def _handle_http_error(request: Request, error: HTTPException) -> JSONResponse:
    detail = f"{request.method} {request.url.path}: {error.detail}"
    return build_http_error(error.status_code, detail, error.headers).build_response()


async def _handle_database_outage(_request: Request, error: Exception) -> JSONResponse:
    logger.error("database_unavailable", error=str(error))
    return ApiError(
        503,
        "service_unavailable",
        "Smultron is briefly unavailable. Please try again in a moment.",
        "The database is unavailable.",
        {"Retry-After": str(DATABASE_RETRY_AFTER_SECONDS)},
    ).build_response()


async def _handle_integrity_error(_request: Request, error: exc.IntegrityError) -> JSONResponse:
    # Services check what they refer to, so that row was deleted during the request.
    if not isinstance(error.orig, ForeignKeyViolation):
        raise error
    detail = f"A concurrent deletion violated {error.orig.diag.constraint_name}."
    message = "Something changed in the meantime. Please try again."
    return ApiError(409, "conflict", message, detail).build_response()


async def _handle_unexpected_error(_request: Request, error: Exception) -> JSONResponse:
    # Starlette raises the error again after this handler, and uvicorn logs it.
    return ApiError(
        500,
        "internal_error",
        "Something went wrong on our side. Please try again.",
        f"Unhandled {type(error).__name__}.",
    ).build_response()
