from tests.support.settings import PASSWORD


async def sign_in_to_console(client, email, password=PASSWORD):
    await client.get("/admin/login")
    client.headers["X-CSRFToken"] = client.cookies["starlette_admin_csrftoken"]
    return await client.post("/admin/login", data={"username": email, "password": password})


def is_sign_in_redirect(response):
    return response.status_code == 303 and "/admin/login" in response.headers["Location"]
