"""Exports the records of one table as archive members."""

from collections.abc import AsyncIterable, AsyncIterator, Callable, Sequence
from dataclasses import dataclass
from pathlib import Path
from typing import TypeAlias

from anyio import to_thread
from stream_zip import AsyncMemberFile

from doorfolio.exports.archive import build_file_member, build_streamed_member
from doorfolio.exports.reader import AccountReader
from doorfolio.exports.spreadsheet import Columns, Spreadsheet
from doorfolio.schemas import ResponseModel
from doorfolio.sync.reads import RecordT

Serializer: TypeAlias = Callable[[RecordT], ResponseModel]


@dataclass(frozen=True)
class TableExporter:
    reader: AccountReader
    temporary_directory: Path

    async def export_json(
        self, model: type[RecordT], serialize: Serializer[RecordT]
    ) -> AsyncIterator[AsyncMemberFile]:
        yield _build_json_member(model, self.reader.read_batches(model), serialize)

    async def export_json_and_spreadsheet(
        self, model: type[RecordT], serialize: Serializer[RecordT], columns: Columns[RecordT]
    ) -> AsyncIterator[AsyncMemberFile]:
        """Fill the spreadsheet on disk while the JSON is being sent, and send it afterwards.

        An XLSX file has no bytes to send until it is complete, and the app abandons a download
        that makes no progress for 15 seconds.
        """
        path = self.temporary_directory / f"{model.__tablename__}.xlsx"
        spreadsheet = Spreadsheet(path, columns, self.reader.agent)
        batches = _copy_to_spreadsheet(self.reader.read_batches(model), spreadsheet)
        yield _build_json_member(model, batches, serialize)
        await to_thread.run_sync(spreadsheet.close)
        yield build_file_member(path)


async def _copy_to_spreadsheet(
    batches: AsyncIterable[Sequence[RecordT]], spreadsheet: Spreadsheet[RecordT]
) -> AsyncIterator[Sequence[RecordT]]:
    async for records in batches:
        await to_thread.run_sync(spreadsheet.append_records, records)
        yield records


def _build_json_member(
    model: type[RecordT], batches: AsyncIterable[Sequence[RecordT]], serialize: Serializer[RecordT]
) -> AsyncMemberFile:
    name = f"json/{model.__tablename__}.json"
    return build_streamed_member(name, _encode_json_array(batches, serialize))


async def _encode_json_array(
    batches: AsyncIterable[Sequence[RecordT]], serialize: Serializer[RecordT]
) -> AsyncIterator[bytes]:
    """Yield a JSON array with one record per line."""
    yield b"[\n"
    separator = ""
    async for records in batches:
        lines = ",\n".join(serialize(record).model_dump_json() for record in records)
        yield (separator + lines).encode()
        separator = ",\n"
    yield b"\n]\n"
