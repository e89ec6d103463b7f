import asyncio
import threading

from passlib.hash import pbkdf2_sha256

from gatebook.auth.hashing import CodeHasher
from gatebook.config import Settings
from gatebook.data_directory import open_database
from tests.support.api import post_unlock
from tests.support.data import seed_store


def hash_in_new_database(data_directory, code):
    with open_database(Settings(data_directory=data_directory), create=True) as database:
        return CodeHasher(database).hash_code(code)


def test_new_database_uses_pbkdf2_sha256_with_600000_rounds(tmp_path):
    code_hash = hash_in_new_database(tmp_path, "DRIVER1")

    assert pbkdf2_sha256.from_string(code_hash).rounds == 600_000


def test_each_database_has_its_own_salt(tmp_path):
    first_hash = hash_in_new_database(tmp_path / "first", "DRIVER1")

    assert hash_in_new_database(tmp_path / "second", "DRIVER1") != first_hash


def test_data_directory_holds_no_plaintext_code(data_directory, store):
    content = b"".join(path.read_bytes() for path in data_directory.iterdir())

    assert b"North Store" in content
    assert store.access_code.encode() not in content
    assert store.manager_code.encode() not in content


def test_unlock_hashes_once_for_many_stores(client, database, monkeypatch):
    for index in range(5):
        seed_store(database, f"DRIVER{index}")
    hashed_codes = []
    hash_code = CodeHasher.hash_code

    def record_and_hash(hasher, code):
        hashed_codes.append(code)
        return hash_code(hasher, code)

    monkeypatch.setattr(CodeHasher, "hash_code", record_and_hash)

    post_unlock(client, "DRIVER4").raise_for_status()

    assert hashed_codes == ["DRIVER4"]


def test_hashing_runs_on_two_dedicated_threads(context, monkeypatch):
    barrier = threading.Barrier(2, timeout=10)

    def get_thread_name(_hasher, _code):
        barrier.wait()
        return threading.current_thread().name

    async def hash_codes():
        return await asyncio.gather(*(context.code_hasher.hash_code_async("") for _ in range(10)))

    monkeypatch.setattr(CodeHasher, "hash_code", get_thread_name)

    assert set(asyncio.run(hash_codes())) == {"code-hasher_0", "code-hasher_1"}
