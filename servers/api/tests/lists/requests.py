EARLIER = "2025-07-01T09:00:00.000Z"
NOON = "2025-07-01T12:00:00.000Z"
LATER = "2025-07-01T15:00:00.000Z"


def build_list(list_id="summer", place_ids=(), **fields):
    items = [{"placeId": place_id, "position": index} for index, place_id in enumerate(place_ids)]
    return {"id": list_id, "name": list_id.title(), "items": items, "updatedAt": NOON} | fields


async def put_lists(client, *lists):
    response = await client.put("/lists", json={"lists": lists})
    assert response.status_code == 200, response.text
    return response.json()


async def fetch_list(client, list_id="summer"):
    lists = (await client.get("/lists")).json()["lists"]
    return next(trip_list for trip_list in lists if trip_list["id"] == list_id)


def get_place_ids(trip_list):
    return [item["placeId"] for item in trip_list["items"]]


def get_names(result):
    return {trip_list["id"]: trip_list["name"] for trip_list in result["lists"]}


def get_rejections(result):
    return {rejection["id"]: rejection["code"] for rejection in result["rejectedLists"]}
