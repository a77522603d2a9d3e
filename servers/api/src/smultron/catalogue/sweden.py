"""A coarse outline of Sweden that catches mistyped coordinates."""

from itertools import pairwise

# (lat, lon) vertices of a closed ring, a few kilometres outside the border and the outer islands.
_OUTLINE = (
    (55.20, 12.70), (55.20, 14.50), (55.90, 16.60), (56.80, 18.60), (57.90, 19.60), (58.50, 19.50),
    (59.40, 19.80), (59.90, 19.40), (60.35, 19.20), (61.50, 18.50), (63.30, 20.30), (63.60, 21.05),
    (64.50, 22.20), (65.40, 24.25), (65.90, 24.25), (66.40, 23.85), (66.85, 24.10), (67.50, 23.90),
    (68.00, 23.75), (68.55, 22.60), (68.80, 21.60), (69.15, 20.55), (69.10, 19.90), (68.60, 19.70),
    (68.65, 18.00), (68.20, 17.10), (67.95, 16.60), (67.45, 16.00), (67.00, 16.00), (66.50, 15.20),
    (66.15, 14.40), (65.30, 14.30), (64.60, 13.50), (64.10, 13.00), (64.05, 12.60), (63.60, 12.00),
    (63.25, 11.85), (62.25, 12.10), (61.70, 12.00), (61.00, 12.10), (60.20, 12.30), (59.90, 11.70),
    (59.20, 11.60), (59.12, 11.30), (59.10, 11.00), (58.90, 10.80), (58.00, 11.10), (57.00, 11.80),
    (56.30, 12.35), (56.04, 12.65), (55.90, 12.64), (55.65, 12.83), (55.40, 12.70), (55.20, 12.70),
)  # fmt: skip


def is_in_sweden(lat: float, lon: float) -> bool:
    """Cast a ray to the east: a point is inside when it crosses an odd number of edges."""
    crossing_count = 0
    for (start_lat, start_lon), (end_lat, end_lon) in pairwise(_OUTLINE):
        if (start_lat > lat) != (end_lat > lat):
            edge_lon = start_lon + (lat - start_lat) / (end_lat - start_lat) * (end_lon - start_lon)
            crossing_count += lon < edge_lon
    return crossing_count % 2 == 1
