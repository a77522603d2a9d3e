"""A PostgreSQL instance that the tests own, so that they can crash it."""

import os
import shutil
import subprocess
import tempfile
from pathlib import Path

from tests.support.processes import find_free_port

# PostgreSQL refuses to run as root.
SYSTEM_USER = "nobody" if os.geteuid() == 0 else None


def find_program(name):
    """Debian keeps PostgreSQL's server programs off the PATH."""
    debian_paths = sorted(Path("/usr/lib/postgresql").glob(f"*/bin/{name}"))
    path = debian_paths[-1] if debian_paths else shutil.which(name)
    if path is None:
        raise FileNotFoundError(f"PostgreSQL's {name} is not on the PATH")
    return path


class PostgresInstance:
    def __enter__(self):
        self.port = find_free_port()
        self.url = f"postgresql://smultron@127.0.0.1:{self.port}/postgres"
        self.directory = tempfile.mkdtemp(prefix="smultron-postgres-")
        self.is_running = False
        if SYSTEM_USER:
            shutil.chown(self.directory, SYSTEM_USER)

        self._run("initdb", "--username=smultron", "--auth=trust", "--encoding=UTF8", "--no-sync")
        self.start()
        return self

    def __exit__(self, *_exception):
        if self.is_running:
            self.crash()
        shutil.rmtree(self.directory)

    def start(self):
        # The operating system keeps running, so a crash loses nothing even without fsync.
        options = f"-h 127.0.0.1 -p {self.port} -k '' -c fsync=off"
        self._run("pg_ctl", "start", "--wait", "--log=server.log", f"--options={options}")
        self.is_running = True

    def crash(self):
        self._run("pg_ctl", "stop", "--wait", "--mode=immediate")
        self.is_running = False

    def _run(self, program, *arguments):
        subprocess.run(
            [find_program(program), f"--pgdata={self.directory}", *arguments],
            user=SYSTEM_USER,
            cwd=self.directory,
            stdout=subprocess.DEVNULL,
            check=True,
        )
