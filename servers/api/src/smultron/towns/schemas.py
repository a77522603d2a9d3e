from smultron.core.schemas import ApiModel


class Town(ApiModel):
    name: str
    lat: float
    lon: float
    county: str
