import { spreadsheetRows } from "@/lib/markup/spreadsheet"

test.each([
  [
    "Code\tPin\r\nA1\t 42 \r\n\t\r\n",
    [
      ["Code", "Pin"],
      ["A1", "42"],
    ],
  ],
  [
    '"Rice\r\nBasmati"\t"5"" pot"\n"Dal"\t',
    [
      ["Rice\nBasmati", '5" pot'],
      ["Dal", ""],
    ],
  ],
  [
    '"Best" tea\t10\n12" pizza\t90',
    [
      ['"Best" tea', "10"],
      ['12" pizza', "90"],
    ],
  ],
  [
    "| A | B |\n|:--|--:|\n| x \\| y | |",
    [
      ["A", "B"],
      ["x | y", ""],
    ],
  ],
  [
    "A | B\n--- | ---\n1 | 2",
    [
      ["A", "B"],
      ["1", "2"],
    ],
  ],
  ["Tea 15\nBun 20", null],
  ["Tea | Coffee\nBun | Cake", null],
])("the rows of %j", (text, rows) => {
  expect(spreadsheetRows(text)).toEqual(rows)
})
