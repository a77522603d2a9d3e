def get_error(response):
    """Return the status and the code of an error response, which must have the API's shape."""
    assert response.json().keys() == {"code", "message", "detail"}
    return response.status_code, response.json()["code"]
