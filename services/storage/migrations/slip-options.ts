const defaultTextAt = (end: "top" | "bottom"): string => `
  UPDATE history
  SET options = json_insert(options,
    '$.${end}.picture', NULL, '$.${end}.pictureSize', 'medium', '$.${end}.qr', '')
  WHERE CASE WHEN json_valid(options) THEN json_type(options, '$.${end}') END = 'object';
  CREATE INDEX ${end}Pictures ON history (json_extract(options, '$.${end}.picture'))
  WHERE json_valid(options);`

/** Gives stored slips the options under which they print as they did. */
export const SLIP_OPTIONS = `
  UPDATE history
  SET options = json_insert(options,
    '$.tidyLayout', json('false'), '$.treatment', 'photo', '$.language', 'en',
    '$.numberDigits', 1, '$.numberEachCopy', json('false'))
  WHERE json_valid(options);
  ${defaultTextAt("top")}
  ${defaultTextAt("bottom")}`
