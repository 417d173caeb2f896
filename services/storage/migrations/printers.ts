export const PRINTERS = "SELECT 1"
