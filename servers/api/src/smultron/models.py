"""Imports every model, so that `Base.metadata` describes the whole schema."""

import smultron.accounts.models
import smultron.auth.models
import smultron.catalogue.models
import smultron.core.rate_limits
import smultron.lists.models
import smultron.mail.models
import smultron.photos.models
import smultron.places.models
import smultron.reviews.models
import smultron.usage.models
