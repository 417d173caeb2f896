/* Android starts text at the layout's side. A browser goes by its first letter. */
html[dir="rtl"] div[dir="auto"]:not(.text-center),
html[dir="rtl"] [role="heading"]:not(.text-center) {
  text-align: right;
}

/* Inter's family carries the scripts that a monospace font lacks. */
html .font-mono {
  font-family: monospace, Inter_400Regular;
}
