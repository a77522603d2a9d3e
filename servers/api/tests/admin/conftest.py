import pytest

from tests.admin.console_client import sign_in_to_console


@pytest.fixture
async def editor(create_user):
    return await create_user(email="editor@example.com", is_editor=True)


@pytest.fixture
async def console(create_client, editor):
    """A client that is signed in to the console and sends the CSRF token."""
    client = create_client()
    await sign_in_to_console(client, editor.email)
    return client
