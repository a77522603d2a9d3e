"""Limits the size of request bodies, and refuses in the API's error shape."""

from starlette.datastructures import Headers
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from smultron.core.errors import build_http_error

# A router or route that needs more sets its own `max_body_size`.
DEFAULT_MAX_BODY_BYTES = 64 * 1024


class BodyLimitMiddleware:
    """Starlette's body limit, whose plain-text 413 bypasses the exception handlers."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = RequestBodyLimitMiddleware(app, DEFAULT_MAX_BODY_BYTES)

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_refused = False

        async def send_unless_refused(message: Message) -> None:
            nonlocal is_refused
            if message["type"] == "http.response.start":
                content_type = Headers(scope=message).get("content-type", "")
                is_refused = message["status"] == 413 and content_type.startswith("text/plain")
            if not is_refused:
                await send(message)

        await self.app(scope, receive, send_unless_refused)

        if is_refused:
            detail = f"The body exceeds the limit of {scope['method']} {scope['path']}."
            await build_http_error(413, detail).build_response()(scope, receive, send)
