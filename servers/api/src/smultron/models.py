"""Imports every model, so that `Base.metadata` describes the whole schema."""

import smultron.accounts.models
import smultron.auth.models
import smultron.core.rate_limits
import smultron.mail.models
import smultron.usage.models
