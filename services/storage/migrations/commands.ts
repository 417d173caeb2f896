/** Stored commands stay for all printers, in the order that they were created. */
export const COMMANDS = `
  ALTER TABLE commands ADD COLUMN printerAddress TEXT;
  ALTER TABLE commands ADD COLUMN position INTEGER NOT NULL DEFAULT 0;
  UPDATE commands SET position = (
    SELECT count(*) FROM commands AS earlier
    WHERE (earlier.createdAt, earlier.id) < (commands.createdAt, commands.id)
  );`
