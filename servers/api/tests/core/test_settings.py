import pytest

from smultron.core.settings import SettingsError, get_settings

# The undecorated function leaves the cached settings of other tests alone.
read_settings = get_settings.__wrapped__


def test_names_every_missing_variable(monkeypatch):
    monkeypatch.delenv("DATABASE_URL")
    monkeypatch.delenv("SMULTRON_SMTP_HOST")

    with pytest.raises(SettingsError, match=r"DATABASE_URL: .*; SMULTRON_SMTP_HOST: "):
        read_settings()


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("DATABASE_URL", "mysql://user:hunter2@localhost/smultron"),
        ("SMULTRON_BROKER_URL", "hunter2"),
        ("SMULTRON_PUBLIC_URL", "smultron.example"),
        ("SMULTRON_SECRET_KEY", "hunter2"),
        ("SMULTRON_SMTP_PORT", "70000"),
        ("SMULTRON_MAIL_SENDER", "Smultron <hello@smultron.example>"),
    ],
)
def test_names_an_invalid_variable_without_its_value(monkeypatch, name, value):
    monkeypatch.setenv(name, value)

    with pytest.raises(SettingsError, match=name) as error:
        read_settings()

    assert value not in str(error.value)


def test_requires_tls_for_mail_by_default(monkeypatch):
    monkeypatch.delenv("SMULTRON_SMTP_SECURITY")

    assert read_settings().smtp_security == "starttls"


def test_splits_a_list_at_commas(monkeypatch):
    monkeypatch.setenv("SMULTRON_IOS_APP_IDS", "A.one, B.two")

    assert read_settings().ios_app_ids == ["A.one", "B.two"]
