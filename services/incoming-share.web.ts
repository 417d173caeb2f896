/** Nothing can be shared into a browser tab. */
export function onShare(): () => void {
  return () => {}
}
