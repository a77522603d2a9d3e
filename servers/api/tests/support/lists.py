def put_list(client, list_id, place_ids=()):
    """Create a list that is named after its id."""
    trip_list = {
        "id": list_id,
        "name": list_id,
        "items": [{"placeId": id, "position": index} for index, id in enumerate(place_ids)],
        "updatedAt": "2026-07-01T10:00:00Z",
    }
    return client.put("/lists", json={"lists": [trip_list]})
