"""The schema of all tables. Importing a models module registers its tables."""

from sqlmodel import SQLModel

import app.attachments.models
import app.auth.models
import app.billing.models
import app.comments.models
import app.invoices.models
import app.jobs.models
import app.likes.models
import app.members.models
import app.notifications.models
import app.projects.models
import app.rate_limits.models
import app.users.models  # noqa: F401 (these imports exist for their side effect)

metadata = SQLModel.metadata
