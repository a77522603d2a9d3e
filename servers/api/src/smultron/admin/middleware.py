from starlette.middleware.base import BaseHTTPMiddleware, RequestResponseEndpoint
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.requests import Request
from starlette.responses import PlainTextResponse, Response
from starlette.types import ASGIApp, Receive, Scope, Send

from smultron.admin.auth import SESSION_ID_KEY
from smultron.core.errors import DATABASE_OUTAGE_ERRORS

# Above the file limits, so that an oversized file is refused on its own page, with the reason.
MAX_EDITOR_BODY_BYTES = 64 * 1024 * 1024
CONTENT_SECURITY_POLICY = (
    "default-src 'self'; img-src 'self' data:; form-action 'self'; frame-ancestors 'none'"
)
OUTAGE_MESSAGE = "Smultron is briefly unavailable. Reload this page in a moment."


class EditorBodyLimitMiddleware:
    """Raises the body limit for signed-in editors only, as the CSRF check buffers each body."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app
        self.editor_app = RequestBodyLimitMiddleware(app, MAX_EDITOR_BODY_BYTES)

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        app = self.editor_app if SESSION_ID_KEY in scope.get("session", {}) else self.app
        await app(scope, receive, send)


class ConsoleResponseMiddleware(BaseHTTPMiddleware):
    """Adds the security headers, and answers a database outage with 503."""

    async def dispatch(self, request: Request, call_next: RequestResponseEndpoint) -> Response:
        try:
            response = await call_next(request)
        except DATABASE_OUTAGE_ERRORS:
            response = PlainTextResponse(OUTAGE_MESSAGE, 503)

        response.headers["Content-Security-Policy"] = CONTENT_SECURITY_POLICY
        response.headers["X-Content-Type-Options"] = "nosniff"
        response.headers["Cache-Control"] = "private, no-cache"
        return response
