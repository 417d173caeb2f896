/** Android finds a system font for each script that the app's fonts lack. */
export function addScriptFonts(_families: string[]): void {}
