async def test_health_reports_ok(anonymous_client):
    response = await anonymous_client.get("/health")

    assert response.json() == {"status": "ok"}


async def test_reachability_probe_answers_204(anonymous_client):
    assert (await anonymous_client.head("/health")).status_code == 204
