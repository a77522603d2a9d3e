REVIEWS_URL = "/places/harbour/reviews"


async def get_page(client, **params):
    response = await client.get(REVIEWS_URL, params=params)
    assert response.status_code == 200
    return response.json()


def insert_reviews(sql_connection, review_count):
    """Insert reviews by new users. Ratings cycle from 1 to 5; `created_at` is the same in all."""
    sql_connection.execute(
        """
        WITH authors AS (
            INSERT INTO users (id, email, display_name)
            SELECT gen_random_uuid(), gen_random_uuid() || '@example.com', 'Test Author'
            FROM generate_series(1, %s) RETURNING id
        )
        INSERT INTO reviews (place_id, user_id, rating)
        SELECT 'harbour', id, (row_number() OVER () - 1) %% 5 + 1 FROM authors
        """,
        [review_count],
    )
