"""Builds a link mail in HTML and plain text."""

from email.headerregistry import Address
from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from importlib.resources import files
from urllib.parse import urlencode

from jinja2 import Environment, PackageLoader, StrictUndefined, select_autoescape

from smultron.core.settings import get_settings
from smultron.core.translations import load_texts
from smultron.mail.models import OutboxMail

SENDER_NAME = "Smultron"
BANNER_CONTENT_ID = "banner@smultron"

templates = Environment(
    loader=PackageLoader("smultron.mail"), autoescape=select_autoescape(), undefined=StrictUndefined
)


def build_link(mail: OutboxMail, code: str) -> str:
    path = "/account-deletion/confirm" if mail.purpose == "account_deletion" else "/auth/open"
    return f"{get_settings().public_url}{path}?{urlencode({'code': code, 'lang': mail.language})}"


def build_message(mail: OutboxMail, code: str) -> EmailMessage:
    settings = get_settings()
    texts = load_texts(mail.language)
    context = {
        "language": mail.language,
        "texts": texts,
        "content": texts["mail"][mail.purpose],
        "link": build_link(mail, code),
        "banner_content_id": BANNER_CONTENT_ID,
        "operator_name": settings.operator_name,
        "operator_address": settings.operator_address,
    }
    sender = Address(SENDER_NAME, addr_spec=settings.mail_sender)

    message = EmailMessage()
    message["From"] = sender
    message["To"] = mail.email
    message["Subject"] = texts["mail"][mail.purpose]["subject"]
    message["Date"] = formatdate(usegmt=True)
    message["Message-ID"] = make_msgid(domain=sender.domain)
    message["Auto-Submitted"] = "auto-generated"
    message.set_content(templates.get_template("link.txt").render(context))
    message.add_alternative(templates.get_template("link.html").render(context), subtype="html")

    # The banner is embedded, so opening the mail makes no request that could track the reader.
    _text_part, html_part = message.iter_parts()
    banner = (files("smultron.mail") / "templates" / "banner.jpg").read_bytes()
    html_part.add_related(
        banner, "image", "jpeg", cid=f"<{BANNER_CONTENT_ID}>", disposition="inline"
    )
    return message
