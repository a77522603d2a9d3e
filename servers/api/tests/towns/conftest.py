import pytest

from smultron.towns import service


@pytest.fixture(autouse=True)
def refresh_on_every_search(monkeypatch):
    monkeypatch.setattr(service, "REFRESH_INTERVAL_SECONDS", 1e-6)
