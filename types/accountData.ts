import { z } from "zod";

import { idSchema, instantSchema } from "./common";

/** The most records that one export call reads and returns. */
export const EXPORT_CHUNK_SIZE = 1000;

export type ExportFormat = "json" | "csv";

/** A part of an exported file. The file is the `text` of every chunk, in order. */
export interface ExportChunk<Cursor> {
  text: string;
  nextCursor: Cursor | null;
}

function createExportContract<Cursor extends z.ZodType>(name: string, cursorSchema: Cursor) {
  return {
    name,
    input: z.object({ cursor: cursorSchema.nullable() }),
    output: z.object({ text: z.string(), nextCursor: cursorSchema.nullable() }),
  };
}

const jsonCursorSchema = z.object({
  sectionName: idSchema,
  /** The path of the last document that the previous chunk contains. */
  documentPath: z.string().regex(/^[\w-]{1,128}\/[\w-]{1,260}(\/[\w-]{1,128}\/[\w-]{1,128})?$/),
});
export type JsonCursor = z.infer<typeof jsonCursorSchema>;

const csvCursorSchema = z.object({ startedAt: instantSchema, id: idSchema });
export type CsvCursor = z.infer<typeof csvCursorSchema>;

export const exportAccountJsonContract = createExportContract("exportAccountJson", jsonCursorSchema);
export const exportSessionsCsvContract = createExportContract("exportSessionsCsv", csvCursorSchema);

export const deleteAccountContract = { name: "deleteAccount", input: z.null(), output: z.null() };
