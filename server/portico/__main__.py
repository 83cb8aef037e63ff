from portico.cli import cli

# Worker processes import this module again.
if __name__ == "__main__":
    cli(prog_name="portico")
