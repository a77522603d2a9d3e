"""A real SMTP server that keeps what it receives."""

import email
import email.policy
import re
from urllib.parse import parse_qs, urlsplit

from aiosmtpd.controller import Controller

from tests.support.processes import find_free_port


class Mailbox:
    def __init__(self, **smtp_options):
        self.port = find_free_port()
        self.messages = []
        self.recipient_reply = None
        self._smtp_options = smtp_options
        self._controller = None

    def start(self):
        self._controller = Controller(
            self, "127.0.0.1", self.port, ready_timeout=30, **self._smtp_options
        )
        self._controller.start()

    def stop(self):
        if self._controller:
            self._controller.stop()
            self._controller = None

    def __enter__(self):
        self.start()
        return self

    def __exit__(self, *_exception):
        self.stop()

    def list_recipients(self):
        return [message["To"] for message in self.messages]

    def get_last_link(self):
        text = self.messages[-1].get_body(["plain"]).get_content()
        return re.search(r"https?://\S+", text)[0]

    def get_last_code(self):
        return parse_qs(urlsplit(self.get_last_link()).query)["code"][0]

    async def handle_RCPT(self, _server, _session, envelope, address, _options):  # noqa: N802
        envelope.rcpt_tos.append(address)
        return self.recipient_reply or "250 OK"

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
        self.messages.append(email.message_from_bytes(envelope.content, policy=email.policy.SMTP))
        return "250 OK"
