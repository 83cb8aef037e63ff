import importlib
import pkgutil
from pathlib import Path

from alembic import command
from alembic.config import Config
from alembic.script import ScriptDirectory
from sqlalchemy import MetaData

from portico import models
from portico.models.base import Base


def load_metadata() -> MetaData:
    """Import every model module, which registers its tables, and return the complete metadata."""
    for module in pkgutil.iter_modules(models.__path__, prefix=f"{models.__name__}."):
        importlib.import_module(module.name)
    return Base.metadata


def build_alembic_config(database_url: str) -> Config:
    config = Config(attributes={"database_url": database_url})
    config.set_main_option("script_location", str(Path(__file__).parent))
    return config


def list_revisions() -> list[str]:
    """Return the revision ids, newest first."""
    return [script.revision for script in ScriptDirectory(Path(__file__).parent).walk_revisions()]


def upgrade_database(database_url: str) -> None:
    """Apply all pending migrations. Starts its own event loop, so async code calls it in a thread."""
    command.upgrade(build_alembic_config(database_url), "head")
