import tempfile
from pathlib import Path

PUBLIC_URL = "https://smultron.example"
PASSWORD = "correct horse battery"

TEST_ENVIRONMENT = {
    "SMULTRON_PUBLIC_URL": PUBLIC_URL,
    "SMULTRON_PHOTO_DIRECTORY": str(Path(tempfile.gettempdir(), "smultron-pytest-photos")),
    "SMULTRON_BROKER_URL": "memory://",
    "SMULTRON_SECRET_KEY": "a-key-that-signs-cookies-in-tests-only",
    "SMULTRON_SMTP_HOST": "127.0.0.1",
    "SMULTRON_SMTP_SECURITY": "none",
    "SMULTRON_MAIL_SENDER": "hello@smultron.example",
    "SMULTRON_OPERATOR_NAME": "Example Operator",
    "SMULTRON_OPERATOR_ADDRESS": "1 Example Street, Example City",
    "SMULTRON_OPERATOR_EMAIL": "privacy@smultron.example",
}
