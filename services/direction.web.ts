export function isMirrored(): boolean {
  return document.documentElement.dir === "rtl"
}

export async function applyDirection(isRightToLeft: boolean): Promise<void> {
  document.documentElement.dir = isRightToLeft ? "rtl" : "ltr"
}
