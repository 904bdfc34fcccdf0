/** Phones have fonts of their own for Bengali and Devanagari names. */
export function addScriptFonts(): void {}
