/** Gives stored slips the options under which they print as they did. */
export const SLIP_OPTIONS = `
  UPDATE history
  SET options = json_insert(options,
    '$.tidyLayout', json('false'), '$.treatment', 'photo', '$.language', 'en')
  WHERE json_valid(options)`
