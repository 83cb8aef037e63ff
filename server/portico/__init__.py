# Not read from the package's metadata, which is outdated in an editable install until it is reinstalled.
__version__ = "2.0.0"
