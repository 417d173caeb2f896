export const SENDING = `
  ALTER TABLE printers ADD COLUMN needsFeed INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE printers ADD COLUMN missingBytes INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE printers ADD COLUMN trustsMarks INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE printers ADD COLUMN falseFault TEXT;

  ALTER TABLE history ADD COLUMN saleId TEXT NOT NULL DEFAULT '';
  ALTER TABLE history ADD COLUMN restOfId TEXT;
  ALTER TABLE history ADD COLUMN nextCopy TEXT;
  ALTER TABLE history ADD COLUMN afterJob TEXT NOT NULL DEFAULT 'done';
  UPDATE history SET saleId = id, nextCopy = CASE
    WHEN copiesSent < copies
      AND error IN ('disconnected', 'stalled', 'interrupted', 'cancelled')
    THEN 'unsure' END;
  -- Format 1 sent the after-job commands with a first attempt or its rest.
  UPDATE history SET options = json_remove(options, '$.isReprint'),
    afterJob = IIF(copiesSent < copies AND NOT restTaken
      AND NOT options ->> 'isReprint', 'due', 'done')
  WHERE json_valid(options);
  CREATE INDEX historyDueBySale ON history (saleId) WHERE afterJob = 'due';

  -- One write hands the rest over, so it is never in both entries or in neither.
  CREATE TRIGGER takeRest AFTER INSERT ON history WHEN NEW.restOfId IS NOT NULL
  BEGIN
    UPDATE history SET restTaken = 1 WHERE id = NEW.restOfId;
  END;`
